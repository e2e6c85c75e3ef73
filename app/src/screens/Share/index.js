export * from './Share';
