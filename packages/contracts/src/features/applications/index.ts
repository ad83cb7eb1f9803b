export * from './application-status';
export * from './routes';
export * from './schemas';
