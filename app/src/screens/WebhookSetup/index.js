export * from './WebhookSetup';
