export * from './Awaited';
