export * from './Secret';
