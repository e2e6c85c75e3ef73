export * from './errors.js';
export * from './limits.js';
export * from './paths.js';
export * from './text.js';
