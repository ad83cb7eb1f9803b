export * from './assignment-rules';
export * from './routes';
export * from './schemas';
export * from './shifts';
