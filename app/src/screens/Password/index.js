export * from './Password';
