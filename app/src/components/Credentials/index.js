export * from './Credentials';
