import type { Operations, User } from './operations.js';

export type * from './operations.js';

/** Every failure of the client and the replica. `status` is 0 when no server answered. */
export declare class VaultError extends Error {
  constructor(status: number, code: string, message: string, details?: Record<string, unknown>);
  status: number;
  code: string;
  details?: Record<string, unknown>;
}

export interface CallOptions {
  /** Milliseconds, or 0 for no limit. */
  timeout?: number;
  signal?: AbortSignal;
  /** How to take an answer that is not JSON, such as an export. */
  as?: 'bytes' | 'stream';
  accept?: string;
  /** The content type of `data`. */
  type?: string;
  /** Gets the headers of a successful answer, before its body has arrived. */
  onHeaders?: (headers: Headers) => void;
}

export interface Session {
  accessToken: string;
  refreshToken: string;
  user: User;
}

export interface Client extends Operations {
  readonly url: string;
  readonly session: Session | null;
  openSocket(path: string, query?: Record<string, string>): Promise<WebSocket>;
}

export declare const createClient: (settings: {
  url: string;
  /** An API token. */
  token?: string;
  session?: Session | null;
  /** Gets each new session, and null when it has ended. */
  onSession?: (session: Session | null) => unknown;
  fetch?: typeof fetch;
  WebSocket?: unknown;
  socketAuth?: 'protocol' | 'header';
}) => Client;

/** Whether no server answered, so that the request may or may not have arrived. */
export declare const isOffline: (error: unknown) => boolean;

/** Strings under keys. Each key is written whole; nothing is atomic across keys. */
export interface Storage {
  read(keys: string[]): Promise<(string | undefined)[]>;
  write(pairs: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix?: string): Promise<string[]>;
}

export declare const createMemoryStorage: () => Storage;
/** For phones: pass the AsyncStorage module. */
export declare const createAsyncStorage: (asyncStorage: unknown) => Storage;
/** For browsers: pass the idb-keyval module. */
export declare const createIndexedStorage: (idbKeyval: unknown) => Storage;
/** Lets several tabs share one storage. */
export declare const createBrowserTabs: () => unknown;

export interface LocalEntry {
  id: string;
  kind: 'note' | 'file' | 'folder';
  path: string;
  title?: string;
  tags?: string[];
  updatedAt: string;
}

/** One vault on the device. Its methods work offline, and resolve once the change is stored. */
export interface LocalVault {
  load(): Promise<unknown>;
  get(id: string): LocalEntry | undefined;
  entries(): LocalEntry[];
  readNote(id: string): Promise<LocalEntry & { body: string }>;
  createNote(note: { path: string; body?: string }): Promise<LocalEntry>;
  /** `base` is the text that the edit started from. */
  saveNote(id: string, edit: { body: string; base: string }): Promise<{ id: string; body: string; conflict: boolean }>;
  moveNote(id: string, path: string, options?: { rewriteLinks?: boolean }): Promise<{ rewritten: number }>;
  deleteNote(id: string): Promise<{ undo(): Promise<unknown> }>;
  [member: string]: any;
}

/** An account's vaults on the device, with the queue of changes that are still to be sent. */
export interface Replica {
  readonly status: { online: boolean; syncing: boolean; queued: number; refused: number; signedOut: boolean };
  readonly vaults: { id: string; name: string; noteCount: number; state: string }[];
  vault(id: string): LocalVault;
  subscribe(listener: (event: { type: string }) => void): () => void;
  /** Keeps syncing until closed. */
  start(): void;
  /** One round. It never rejects: see `status`. */
  sync(): Promise<unknown>;
  close(): Promise<void>;
  wipe(): Promise<void>;
  [member: string]: any;
}

export declare const openReplica: (settings: {
  client: Client;
  storage: Storage;
  /** The account's e-mail. */
  account: string;
  tabs?: unknown;
  live?: unknown;
  now?: () => number;
  newId?: () => string;
}) => Promise<Replica>;

/** The id of the vault that holds the documents which others have shared. */
export declare const SHARED: string;
