export * from './Graph';
