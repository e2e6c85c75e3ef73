export * from './Import';
