export * from './Editor';
