export * from './Upgrade';
