export * from './OpenNote';
