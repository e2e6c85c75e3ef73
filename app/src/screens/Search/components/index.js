export * from './Guide';
export * from './Indexing';
export * from './NoMatches';
export * from './Problem';
export * from './Results';
export * from './Searching';
export * from './Suggestions';
