export { createClient, isOffline } from './client.js';
export { openReplica, SHARED } from './replica/index.js';
export { createAsyncStorage } from './storage/async.js';
export { createIndexedStorage } from './storage/indexed.js';
export { createMemoryStorage } from './storage/memory.js';
export { createBrowserTabs } from './storage/tabs.js';
export { VaultError } from '../core/errors.js';
