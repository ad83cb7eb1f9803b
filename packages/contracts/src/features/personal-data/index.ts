export * from './deletion-rules';
export * from './routes';
export * from './schemas';
