import * as keyval from 'idb-keyval';
import { createBrowserTabs, createIndexedStorage } from 'markdown-vault/sdk';

export const CLIENT_PARTS = {};

// On the web AsyncStorage is localStorage, which is full at about 1,700 notes.
export const createReplicaParts = () => ({ storage: createIndexedStorage(keyval), tabs: createBrowserTabs() });
