export * from './SharedLink';
