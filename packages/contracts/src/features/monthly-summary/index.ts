export * from './declaration-period';
export * from './routes';
export * from './schemas';
