export * from './file-rules';
export * from './routes';
export * from './schemas';
