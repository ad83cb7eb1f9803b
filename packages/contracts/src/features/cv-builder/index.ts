export * from './cv-dates';
export * from './printable-text';
export * from './routes';
export * from './schemas';
