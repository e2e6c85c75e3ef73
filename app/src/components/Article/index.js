export * from './Article';
