export * from './Canvas';
