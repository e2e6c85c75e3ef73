export * from './Integrations';
