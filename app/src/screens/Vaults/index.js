export * from './Vaults';
