export * from './Drive';
