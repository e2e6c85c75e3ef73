export * from './Queue';
