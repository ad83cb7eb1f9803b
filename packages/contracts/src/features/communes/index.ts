export * from './geography';
export * from './routes';
export * from './schemas';
