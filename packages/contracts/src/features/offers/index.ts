export * from './offer-fields';
export * from './offer-title';
export * from './routes';
export * from './schemas';
export * from './sectors';
