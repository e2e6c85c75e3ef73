export { buildServer } from './app.js';
export { readSettings } from './settings.js';
