export * from './document-rules';
export * from './document-types';
export * from './routes';
export * from './schemas';
