export * from './Webhook';
