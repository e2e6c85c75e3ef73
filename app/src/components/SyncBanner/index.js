export * from './SyncBanner';
