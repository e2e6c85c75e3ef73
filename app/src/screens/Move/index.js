export * from './Move';
