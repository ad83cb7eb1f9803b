export * from './sectors';
