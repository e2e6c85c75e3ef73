export * from './catalog.js';
export * from './errors.js';
export * from './limits.js';
export * from './markdown/index.js';
export * from './merge.js';
export * from './paths.js';
export * from './search/index.js';
export * from './text.js';
