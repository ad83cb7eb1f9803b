export * from './routes';
export * from './schemas';
export * from './time-entry-rules';
