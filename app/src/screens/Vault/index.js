export * from './Vault';
