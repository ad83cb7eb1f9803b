export * from './advance-rules';
export * from './routes';
export * from './schemas';
