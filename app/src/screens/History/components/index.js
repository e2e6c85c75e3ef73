export * from './Version';
export * from './Versions';
