export * from './Opening';
export * from './OpenNote';
