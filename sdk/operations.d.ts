// Generated from the server's routes by `npm run generate`.
import type { CallOptions } from './index.js';

export type Document = {
  kind: 'note' | 'file' | 'folder';
  id: string;
  vaultId: string;
  path: string;
  etag: string | null;
  size: number;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  title: string;
  frontmatter: { [name: string]: unknown } | null;
  frontmatterInvalid: boolean;
  tags: string[];
  aliases: string[];
  links: string[];
  published: boolean;
  crdtEpoch: string | null;
  body: string;
};

export type DocumentSummary = {
  kind: 'note' | 'file' | 'folder';
  id: string;
  vaultId: string;
  path: string;
  etag: string | null;
  size: number;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  title: string;
  frontmatter: { [name: string]: unknown } | null;
  frontmatterInvalid: boolean;
  tags: string[];
  aliases: string[];
  links: string[];
  published: boolean;
  crdtEpoch: string | null;
};

export type Entry = {
  kind: 'note' | 'file' | 'folder';
  id: string;
  vaultId: string;
  path: string;
  etag: string | null;
  size: number;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  title?: string;
  frontmatter?: { [name: string]: unknown } | null;
  frontmatterInvalid?: boolean;
  tags?: string[];
  aliases?: string[];
  links?: string[];
  published?: boolean;
  crdtEpoch?: string | null;
};

export type LiveState = {
  epoch: string;
  seq: number;
  branch: string;
  reset: boolean;
  update: string;
  etag: string;
  checksum: number;
  role: 'owner' | 'edit' | 'view';
};

export type Plan = 'free' | 'pro';

export type SearchResults = {
  docId: string;
  title: string;
  path: string;
  snippet: string;
  score: number;
  highlights: [number, number][];
  passage: [number, number];
}[];

export type User = {
  id: string;
  email: string;
  displayName: string;
  bio: string | null;
  handle: string;
  plan: Plan;
  timeZone: string;
  hasPassword: boolean;
  createdAt: string;
};

export type Vault = {
  id: string;
  ownerId: string;
  name: string;
  documentCount: number;
  createdAt: string;
  updatedAt: string;
};

export interface Operations {
  /** `POST /connectors/browse`. Sign in to a drive and list the folders in one of its folders. Nothing is stored. */
  browseDrive(
    input: {
      /** driveA is WebDAV, driveB is S3, driveC is SFTP. */
      provider: 'driveA' | 'driveB' | 'driveC';
      /** driveA takes url, username, password. driveB takes endpoint, bucket, region, accessKeyId, secretAccessKey. driveC takes host, port, username, password, privateKey, passphrase. */
      credentials: {
        url?: string;
        username?: string;
        password?: string;
        endpoint?: string;
        bucket?: string;
        region?: string;
        accessKeyId?: string;
        secretAccessKey?: string;
        host?: string;
        port?: number;
        privateKey?: string;
        passphrase?: string;
      };
      folder?: string;
      hostKey?: string | null;
    },
    options?: CallOptions,
  ): Promise<{ folder: string; folders: { id: string; name: string }[]; hostKey: string | null }>;

  /** `PUT /account/password`. Change the password, which signs the other devices out. */
  changePassword(input: { newPassword: string; password?: string }, options?: CallOptions): Promise<User>;

  /** `DELETE /vaults/:id/chat`. */
  clearChat(input: { id: string }, options?: CallOptions): Promise<void>;

  /** `POST /app-passwords`. Make an app password. Only this answer holds its secret. */
  createAppPassword(
    input: { label: string },
    options?: CallOptions,
  ): Promise<{ id: string; label: string; createdAt: string; lastUsedAt: string | null; secret: string }>;

  /** `POST /connectors`. Connect a vault to a folder of a drive, and start the first sync. */
  createConnector(
    input: {
      vaultId: string;
      /** driveA is WebDAV, driveB is S3, driveC is SFTP. */
      provider: 'driveA' | 'driveB' | 'driveC';
      /** driveA takes url, username, password. driveB takes endpoint, bucket, region, accessKeyId, secretAccessKey. driveC takes host, port, username, password, privateKey, passphrase. */
      credentials: {
        url?: string;
        username?: string;
        password?: string;
        endpoint?: string;
        bucket?: string;
        region?: string;
        accessKeyId?: string;
        secretAccessKey?: string;
        host?: string;
        port?: number;
        privateKey?: string;
        passphrase?: string;
      };
      remoteFolderId?: string;
      hostKey?: string | null;
    },
    options?: CallOptions,
  ): Promise<{
    id: string;
    vaultId: string;
    /** driveA is WebDAV, driveB is S3, driveC is SFTP. */
    provider: 'driveA' | 'driveB' | 'driveC';
    address: string;
    remoteFolderId: string;
    hostKey: string | null;
    status: 'idle' | 'syncing' | 'error' | 'disconnected';
    lastSyncAt: string | null;
    lastError: string | null;
    /** Notes whose files went missing, and that wait for an answer. */
    pendingDeletions: number;
    createdAt: string;
  }>;

  /** `POST /vaults/:id/documents`. */
  createDocument(
    input: { id: string; path: string; body?: string; updatedAt?: string; documentId?: string },
    options?: CallOptions,
  ): Promise<Document>;

  /** `POST /vaults/:id/folders`. */
  createFolder(input: { id: string; path: string }, options?: CallOptions): Promise<Entry>;

  /** `POST /documents/:id/share-links`. */
  createShareLink(
    input: { id: string; password?: string | null; expiresAt?: string | null; maxViews?: number | null },
    options?: CallOptions,
  ): Promise<{
    id: string;
    docId: string;
    token: string;
    url: string;
    hasPassword: boolean;
    expiresAt: string | null;
    maxViews: number | null;
    views: number;
    revoked: boolean;
    state: 'active' | 'revoked' | 'expired' | 'used_up';
    createdAt: string;
  }>;

  /** `POST /tokens`. Make an API token. Only this answer holds its secret. */
  createToken(
    input: { label: string },
    options?: CallOptions,
  ): Promise<{ id: string; label: string; createdAt: string; lastUsedAt: string | null; secret: string }>;

  /** `POST /vaults`. */
  createVault(input: { name: string; id?: string }, options?: CallOptions): Promise<Vault>;

  /** `POST /webhooks`. Add a webhook. Without a `secret` one is made; only this answer holds it. */
  createWebhook(
    input: {
      url: string;
      events: ('document.created' | 'document.updated' | 'document.deleted' | 'document.published')[];
      secret?: string;
    },
    options?: CallOptions,
  ): Promise<{
    id: string;
    ownerId: string;
    url: string;
    events: ('document.created' | 'document.updated' | 'document.deleted' | 'document.published')[];
    active: boolean;
    /** Failed attempts in a row. At 50 the webhook becomes inactive. */
    failures: number;
    /** Events that wait to be sent. */
    pending: number;
    createdAt: string;
    secret: string;
  }>;

  /** `DELETE /account`. Delete the account and all that it holds. This cannot be undone. */
  deleteAccount(input?: { password?: string }, options?: CallOptions): Promise<void>;

  /** `DELETE /connectors/:id`. Disconnect a drive and erase its credentials. The notes and the files stay. */
  deleteConnector(input: { id: string }, options?: CallOptions): Promise<void>;

  /** `DELETE /documents/:id`. Move a document to the trash. */
  deleteDocument(
    input: {
      id: string;
      /** Sent as If-Match. */
      etag?: string;
    },
    options?: CallOptions,
  ): Promise<Document>;

  /** `POST /vaults/:id/folders/delete`. Move a folder and all that it holds to the trash. */
  deleteFolder(input: { id: string; path: string }, options?: CallOptions): Promise<void>;

  /** `DELETE /vaults/:id`. */
  deleteVault(input: { id: string }, options?: CallOptions): Promise<void>;

  /** `DELETE /webhooks/:id`. */
  deleteWebhook(input: { id: string }, options?: CallOptions): Promise<void>;

  /** `DELETE /vaults/:id/trash/:entryId`. Erase a deleted note or file, with its history, for good. */
  eraseFromTrash(input: { id: string; entryId: string }, options?: CallOptions): Promise<void>;

  /** `POST /documents/:id/live`. Send a shared document’s queued Yjs update, if any, and get the updates that the device lacks. */
  exchangeUpdates(
    input: { id: string; seq?: number; branch?: string; stateVector?: string; update?: string },
    options?: CallOptions,
  ): Promise<LiveState>;

  /** `GET /vaults/:id/export`. */
  exportVault(input: { id: string }, options?: CallOptions): Promise<Uint8Array>;

  /** `POST /vaults/:id/changes/fork`. After `history_lost`: where a device's history and the server's part. */
  findFork(
    input: { id: string; cursors: string[]; runs: string[] },
    options?: CallOptions,
  ): Promise<{ common: number; fork: number }>;

  /** `GET /account`. */
  getAccount(input?: Record<string, unknown>, options?: CallOptions): Promise<User>;

  /** `GET /vaults/:id/changes`. What changed after `cursor`, oldest first. While `more` is true, ask again with the new cursor. */
  getChanges(
    input: {
      id: string;
      cursor?: string;
      have?: number;
      /** Asks for smaller pages. */
      limit?: number;
    },
    options?: CallOptions,
  ): Promise<{
    changes: {
      kind: 'note' | 'file' | 'folder';
      id: string;
      vaultId: string;
      path: string;
      etag: string | null;
      size: number;
      createdAt: string;
      updatedAt: string;
      deletedAt: string | null;
      title?: string;
      frontmatter?: { [name: string]: unknown } | null;
      frontmatterInvalid?: boolean;
      tags?: string[];
      aliases?: string[];
      links?: string[];
      published?: boolean;
      crdtEpoch?: string | null;
      body?: string;
    }[];
    cursor: string;
    more: boolean;
  }>;

  /** `GET /vaults/:id/chat`. */
  getChat(
    input: { id: string; before?: string },
    options?: CallOptions,
  ): Promise<{
    messages: {
      id: string;
      vaultId: string;
      role: 'user' | 'assistant';
      kind: 'question' | 'quoted' | 'written' | 'nothing_relevant' | 'still_indexing' | 'erased';
      content: string;
      sourceDocIds: string[];
      sources: { docId: string; title: string; path: string; passage: number[] }[];
      createdAt: string;
    }[];
    more: boolean;
    quota: { limit: number; used: number; remaining: number; resetsAt: string };
  }>;

  /** `GET /connectors/:id`. */
  getConnector(
    input: { id: string },
    options?: CallOptions,
  ): Promise<{
    id: string;
    vaultId: string;
    /** driveA is WebDAV, driveB is S3, driveC is SFTP. */
    provider: 'driveA' | 'driveB' | 'driveC';
    address: string;
    remoteFolderId: string;
    hostKey: string | null;
    status: 'idle' | 'syncing' | 'error' | 'disconnected';
    lastSyncAt: string | null;
    lastError: string | null;
    /** Notes whose files went missing, and that wait for an answer. */
    pendingDeletions: number;
    createdAt: string;
  }>;

  /** `GET /documents/:id`. */
  getDocument(input: { id: string }, options?: CallOptions): Promise<Document>;

  /** `GET /documents/:id/image`. An image that the owner embedded in the document, by the `target` that the text names. */
  getEmbeddedImage(input: { id: string; target: string }, options?: CallOptions): Promise<Uint8Array>;

  /** `GET /vaults/:id/files/:fileId`. */
  getFile(input: { id: string; fileId: string }, options?: CallOptions): Promise<Uint8Array>;

  /** `GET /sync/heads`. The newest cursor of every vault, the deleted vaults, and the documents that others share. */
  getHeads(
    input?: Record<string, unknown>,
    options?: CallOptions,
  ): Promise<{
    vaults: { id: string; name: string; cursor: string; documentCount: number }[];
    deleted: string[];
    shared: { id: string; title: string; role: string; ownerName: string; crdtEpoch: string | null; etag: string }[];
    plan: string;
  }>;

  /** `GET /health`. Whether this is a Markdown Vault server, and how to sign up on it. */
  getHealth(
    input?: Record<string, unknown>,
    options?: CallOptions,
  ): Promise<{
    service: string;
    version: string;
    inviteRequired: boolean;
    selfServicePlans: boolean;
    provider: { name: string; issuer: string; clientId: string } | null;
  }>;

  /** `GET /vaults/:id/index`. */
  getIndexStatus(
    input: { id: string },
    options?: CallOptions,
  ): Promise<{
    documents: number;
    keywordPending: number;
    semanticPending: number;
    semanticEnabled: boolean;
    semanticFailed: { docId: string; path: string; reason: string }[];
    modelError: string | null;
  }>;

  /** `GET /profiles/:handle`. */
  getProfile(
    input: { handle: string },
    options?: CallOptions,
  ): Promise<{
    handle: string;
    displayName: string;
    bio: string | null;
    url: string;
    documents: { id: string; title: string; updatedAt: string; url: string }[];
  }>;

  /** `GET /documents/:id/published`. Whether a document is on your profile, and its address there. */
  getPublished(input: { id: string }, options?: CallOptions): Promise<{ published: boolean; url: string }>;

  /** `GET /profiles/:handle/documents/:id`. */
  getPublishedDocument(
    input: { handle: string; id: string },
    options?: CallOptions,
  ): Promise<{
    id: string;
    title: string;
    updatedAt: string;
    url: string;
    html: string;
    author: { handle: string; displayName: string };
  }>;

  /** `GET /documents/:id/related`. */
  getRelatedDocuments(
    input: { id: string },
    options?: CallOptions,
  ): Promise<{ docId: string; title: string; path: string; score: number }[]>;

  /** `GET /shared/:token/status`. Whether a share link can be opened, wants a password and has a view limit. It spends no view. */
  getSharedLink(
    input: { token: string },
    options?: CallOptions,
  ): Promise<{ passwordRequired: boolean; viewsLimited: boolean }>;

  /** `GET /vaults/:id`. */
  getVault(input: { id: string }, options?: CallOptions): Promise<Vault>;

  /** `GET /documents/:id/versions/:versionId`. */
  getVersion(
    input: { id: string; versionId: string },
    options?: CallOptions,
  ): Promise<{
    id: string;
    docId: string;
    etag: string;
    size: number;
    authorId: string | null;
    authorName: string | null;
    source: 'app' | 'webdav' | 'connector' | 'api' | 'restore';
    createdAt: string;
    body: string;
  }>;

  /** `GET /webhooks/:id`. */
  getWebhook(
    input: { id: string },
    options?: CallOptions,
  ): Promise<{
    id: string;
    ownerId: string;
    url: string;
    events: ('document.created' | 'document.updated' | 'document.deleted' | 'document.published')[];
    active: boolean;
    /** Failed attempts in a row. At 50 the webhook becomes inactive. */
    failures: number;
    /** Events that wait to be sent. */
    pending: number;
    createdAt: string;
  }>;

  /** `POST /vaults/:id/import`. Add the contents of a zip, sent as the body. Nothing is overwritten. */
  importVault(
    input: {
      id: string;
      /** application/zip */
      data: Blob | Uint8Array;
    },
    options?: CallOptions,
  ): Promise<{
    /** Notes added. */
    imported: number;
    /** Other files added. */
    files: number;
    /** Notes and files that the vault already held. */
    unchanged: number;
    skipped: { path: string; code: string; reason: string }[];
  }>;

  /** `POST /documents/:id/collaborators`. Share a document with an account, or change the role that it has. */
  inviteCollaborator(
    input: { id: string; email: string; role: 'edit' | 'view' },
    options?: CallOptions,
  ): Promise<{ docId: string; userId: string; role: 'edit' | 'view'; email: string; displayName: string }>;

  /** `GET /app-passwords`. */
  listAppPasswords(
    input?: Record<string, unknown>,
    options?: CallOptions,
  ): Promise<{ id: string; label: string; createdAt: string; lastUsedAt: string | null }[]>;

  /** `GET /documents/:id/backlinks`. */
  listBacklinks(input: { id: string }, options?: CallOptions): Promise<DocumentSummary[]>;

  /** `GET /documents/:id/collaborators`. */
  listCollaborators(
    input: { id: string },
    options?: CallOptions,
  ): Promise<{ docId: string; userId: string; role: 'edit' | 'view'; email: string; displayName: string }[]>;

  /** `GET /connectors`. */
  listConnectors(
    input?: Record<string, unknown>,
    options?: CallOptions,
  ): Promise<
    {
      id: string;
      vaultId: string;
      /** driveA is WebDAV, driveB is S3, driveC is SFTP. */
      provider: 'driveA' | 'driveB' | 'driveC';
      address: string;
      remoteFolderId: string;
      hostKey: string | null;
      status: 'idle' | 'syncing' | 'error' | 'disconnected';
      lastSyncAt: string | null;
      lastError: string | null;
      /** Notes whose files went missing, and that wait for an answer. */
      pendingDeletions: number;
      createdAt: string;
    }[]
  >;

  /** `GET /vaults/:id/documents`. List documents in path order, without bodies. For the next page, pass the last path as `after`. */
  listDocuments(
    input: { id: string; path?: string; folder?: string; after?: string; limit?: number },
    options?: CallOptions,
  ): Promise<DocumentSummary[]>;

  /** `GET /vaults/:id/files`. */
  listFiles(input: { id: string }, options?: CallOptions): Promise<Entry[]>;

  /** `GET /vaults/:id/folders`. */
  listFolders(input: { id: string }, options?: CallOptions): Promise<Entry[]>;

  /** `GET /documents/:id/links`. */
  listLinks(
    input: { id: string },
    options?: CallOptions,
  ): Promise<{ fromDocId: string; toTitle: string; toDocId: string | null }[]>;

  /** `GET /documents/:id/share-links`. */
  listShareLinks(
    input: { id: string },
    options?: CallOptions,
  ): Promise<
    {
      id: string;
      docId: string;
      token: string;
      url: string;
      hasPassword: boolean;
      expiresAt: string | null;
      maxViews: number | null;
      views: number;
      revoked: boolean;
      state: 'active' | 'revoked' | 'expired' | 'used_up';
      createdAt: string;
    }[]
  >;

  /** `GET /vaults/:id/tags`. */
  listTags(input: { id: string }, options?: CallOptions): Promise<{ tag: string; count: number }[]>;

  /** `GET /tokens`. */
  listTokens(
    input?: Record<string, unknown>,
    options?: CallOptions,
  ): Promise<{ id: string; label: string; createdAt: string; lastUsedAt: string | null }[]>;

  /** `GET /vaults/:id/trash`. */
  listTrash(input: { id: string }, options?: CallOptions): Promise<Entry[]>;

  /** `GET /vaults`. */
  listVaults(input?: Record<string, unknown>, options?: CallOptions): Promise<Vault[]>;

  /** `GET /documents/:id/versions`. List versions, newest first. The newest 8 MiB of them come with their `body`, unless `bodies` is false. */
  listVersions(
    input: { id: string; bodies?: boolean },
    options?: CallOptions,
  ): Promise<
    {
      id: string;
      docId: string;
      etag: string;
      size: number;
      authorId: string | null;
      authorName: string | null;
      source: 'app' | 'webdav' | 'connector' | 'api' | 'restore';
      createdAt: string;
      body?: string;
    }[]
  >;

  /** `GET /webhooks/:id/deliveries`. List the last 100 attempts, newest first. */
  listWebhookDeliveries(
    input: { id: string },
    options?: CallOptions,
  ): Promise<
    {
      id: string;
      webhookId: string;
      event: 'document.created' | 'document.updated' | 'document.deleted' | 'document.published';
      documentId: string;
      path: string;
      statusCode: number | null;
      error: string | null;
      attempt: number;
      createdAt: string;
    }[]
  >;

  /** `GET /webhooks`. */
  listWebhooks(
    input?: Record<string, unknown>,
    options?: CallOptions,
  ): Promise<
    {
      id: string;
      ownerId: string;
      url: string;
      events: ('document.created' | 'document.updated' | 'document.deleted' | 'document.published')[];
      active: boolean;
      /** Failed attempts in a row. At 50 the webhook becomes inactive. */
      failures: number;
      /** Events that wait to be sent. */
      pending: number;
      createdAt: string;
    }[]
  >;

  /** `POST /documents/:id/move`. Rename or move a document. With `fromPath`, only if it is still there. */
  moveDocument(input: { id: string; path: string; fromPath?: string }, options?: CallOptions): Promise<Document>;

  /** `POST /vaults/:id/folders/move`. */
  moveFolder(input: { id: string; fromPath: string; path: string }, options?: CallOptions): Promise<Entry>;

  /** `POST /shared/:token`. Open a share link, which spends one view. 401: wrong password. 410: expired. 429: locked. */
  openSharedLink(
    input: { token: string; password?: string | null },
    options?: CallOptions,
  ): Promise<{ title: string; html: string }>;

  /** `POST /auth/refresh`. */
  refreshSession(
    input: { refreshToken: string },
    options?: CallOptions,
  ): Promise<{ accessToken: string; refreshToken: string; user: User }>;

  /** `DELETE /documents/:id/collaborators/:userId`. Remove a collaborator and disconnect them. A collaborator may remove only themself. */
  removeCollaborator(input: { id: string; userId: string }, options?: CallOptions): Promise<void>;

  /** `PATCH /vaults/:id`. */
  renameVault(input: { id: string; name: string }, options?: CallOptions): Promise<Vault>;

  /** `POST /vaults/:id/changes`. Apply queued changes in order, each at most once, and get what changed after `cursor`. */
  replayChanges(
    input: {
      id: string;
      changes: {
        id: string;
        docId: string;
        op: 'create' | 'update' | 'delete' | 'move';
        kind: 'note' | 'folder' | 'file';
        path: string;
        body?: string;
        etag?: string;
        from?: string;
        within?: string;
        since?: number;
        isCopy?: boolean;
        forGood?: boolean;
        updatedAt?: string;
      }[];
      cursor?: string;
      have?: number;
      /** Asks for smaller pages. */
      limit?: number;
    },
    options?: CallOptions,
  ): Promise<{
    changes: {
      kind: 'note' | 'file' | 'folder';
      id: string;
      vaultId: string;
      path: string;
      etag: string | null;
      size: number;
      createdAt: string;
      updatedAt: string;
      deletedAt: string | null;
      title?: string;
      frontmatter?: { [name: string]: unknown } | null;
      frontmatterInvalid?: boolean;
      tags?: string[];
      aliases?: string[];
      links?: string[];
      published?: boolean;
      crdtEpoch?: string | null;
      body?: string;
    }[];
    cursor: string;
    more: boolean;
    results: {
      id: string;
      outcome: 'applied' | 'conflict' | 'skipped' | 'refused';
      docId?: string;
      etag?: string;
      originalId?: string;
      code?: string;
      message?: string;
    }[];
  }>;

  /** `POST /vaults/:id/trash/:entryId/restore`. */
  restoreFromTrash(input: { id: string; entryId: string }, options?: CallOptions): Promise<Entry>;

  /** `POST /documents/:id/versions/:versionId/restore`. */
  restoreVersion(
    input: {
      id: string;
      versionId: string;
      /** Sent as If-Match. */
      etag?: string;
    },
    options?: CallOptions,
  ): Promise<Document>;

  /** `DELETE /app-passwords/:id`. */
  revokeAppPassword(input: { id: string }, options?: CallOptions): Promise<void>;

  /** `DELETE /documents/:id/share-links/:linkId`. */
  revokeShareLink(input: { id: string; linkId: string }, options?: CallOptions): Promise<void>;

  /** `DELETE /tokens/:id`. */
  revokeToken(input: { id: string }, options?: CallOptions): Promise<void>;

  /** `POST /search`. */
  search(input: { vaultId: string; query: string; limit?: number }, options?: CallOptions): Promise<SearchResults>;

  /** `POST /search/semantic`. */
  semanticSearch(
    input: { vaultId: string; query: string; limit?: number },
    options?: CallOptions,
  ): Promise<SearchResults>;

  /** `POST /vaults/:id/chat`. */
  sendChatMessage(
    input: { id: string; content: string },
    options?: CallOptions,
  ): Promise<{
    id: string;
    vaultId: string;
    role: 'user' | 'assistant';
    kind: 'question' | 'quoted' | 'written' | 'nothing_relevant' | 'still_indexing' | 'erased';
    content: string;
    sourceDocIds: string[];
    sources: { docId: string; title: string; path: string; passage: number[] }[];
    createdAt: string;
    question: {
      id: string;
      vaultId: string;
      role: 'user' | 'assistant';
      kind: 'question' | 'quoted' | 'written' | 'nothing_relevant' | 'still_indexing' | 'erased';
      content: string;
      sourceDocIds: string[];
      sources: { docId: string; title: string; path: string; passage: number[] }[];
      createdAt: string;
    };
    quota: { limit: number; used: number; remaining: number; resetsAt: string };
  }>;

  /** `PUT /account/plan`. */
  setPlan(input: { plan: Plan }, options?: CallOptions): Promise<User>;

  /** `PUT /documents/:id/published`. Publish a document on your profile, or take it off. */
  setPublished(
    input: { id: string; published: boolean },
    options?: CallOptions,
  ): Promise<{ published: boolean; url: string }>;

  /** `POST /auth/login`. */
  signIn(
    input: { email: string; password: string; timeZone?: string },
    options?: CallOptions,
  ): Promise<{ accessToken: string; refreshToken: string; user: User }>;

  /** `POST /auth/provider`. Sign in or up with an OpenID Connect ID token whose nonce is the SHA-256, in hex, of `nonce`. */
  signInWithProvider(
    input: { idToken: string; nonce: string; accessToken?: string; timeZone?: string; inviteCode?: string },
    options?: CallOptions,
  ): Promise<{ accessToken: string; refreshToken: string; user: User }>;

  /** `POST /auth/logout`. */
  signOut(input?: Record<string, unknown>, options?: CallOptions): Promise<void>;

  /** `POST /auth/signup`. */
  signUp(
    input: { email: string; password: string; timeZone?: string; inviteCode?: string },
    options?: CallOptions,
  ): Promise<{ accessToken: string; refreshToken: string; user: User }>;

  /** `POST /connectors/:id/sync`. Start a sync now. `deletions` answers for the pending ones: confirm them, or keep the notes and copy them back. */
  syncConnector(
    input: { id: string; deletions?: 'confirm' | 'keep' },
    options?: CallOptions,
  ): Promise<{
    id: string;
    vaultId: string;
    /** driveA is WebDAV, driveB is S3, driveC is SFTP. */
    provider: 'driveA' | 'driveB' | 'driveC';
    address: string;
    remoteFolderId: string;
    hostKey: string | null;
    status: 'idle' | 'syncing' | 'error' | 'disconnected';
    lastSyncAt: string | null;
    lastError: string | null;
    /** Notes whose files went missing, and that wait for an answer. */
    pendingDeletions: number;
    createdAt: string;
  }>;

  /** `PATCH /account`. */
  updateAccount(
    input?: { handle?: string; displayName?: string; bio?: string | null; timeZone?: string },
    options?: CallOptions,
  ): Promise<User>;

  /** `PATCH /connectors/:id`. Replace the credentials, and sync. */
  updateConnector(
    input: {
      id: string;
      /** driveA takes url, username, password. driveB takes endpoint, bucket, region, accessKeyId, secretAccessKey. driveC takes host, port, username, password, privateKey, passphrase. */
      credentials: {
        url?: string;
        username?: string;
        password?: string;
        endpoint?: string;
        bucket?: string;
        region?: string;
        accessKeyId?: string;
        secretAccessKey?: string;
        host?: string;
        port?: number;
        privateKey?: string;
        passphrase?: string;
      };
    },
    options?: CallOptions,
  ): Promise<{
    id: string;
    vaultId: string;
    /** driveA is WebDAV, driveB is S3, driveC is SFTP. */
    provider: 'driveA' | 'driveB' | 'driveC';
    address: string;
    remoteFolderId: string;
    hostKey: string | null;
    status: 'idle' | 'syncing' | 'error' | 'disconnected';
    lastSyncAt: string | null;
    lastError: string | null;
    /** Notes whose files went missing, and that wait for an answer. */
    pendingDeletions: number;
    createdAt: string;
  }>;

  /** `PUT /documents/:id`. */
  updateDocument(
    input: {
      id: string;
      body: string;
      /** Sent as If-Match. */
      etag?: string;
    },
    options?: CallOptions,
  ): Promise<Document>;

  /** `PATCH /webhooks/:id`. */
  updateWebhook(
    input: {
      id: string;
      url?: string;
      events?: ('document.created' | 'document.updated' | 'document.deleted' | 'document.published')[];
      secret?: string;
      active?: boolean;
    },
    options?: CallOptions,
  ): Promise<{
    id: string;
    ownerId: string;
    url: string;
    events: ('document.created' | 'document.updated' | 'document.deleted' | 'document.published')[];
    active: boolean;
    /** Failed attempts in a row. At 50 the webhook becomes inactive. */
    failures: number;
    /** Events that wait to be sent. */
    pending: number;
    createdAt: string;
  }>;
}

export declare const operations: Record<keyof Operations, { method: string; path: string }>;
