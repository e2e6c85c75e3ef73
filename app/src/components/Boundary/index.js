export * from './Boundary';
