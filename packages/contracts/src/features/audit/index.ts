export * from './audit-actions';
export * from './routes';
export * from './schemas';
