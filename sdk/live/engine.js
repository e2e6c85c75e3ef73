// Everything that needs Yjs, in one module that is loaded only when a shared note is first used.
export { openCopy } from './copy.js';
export { exchange } from './exchange.js';
export { createSession } from './session.js';
