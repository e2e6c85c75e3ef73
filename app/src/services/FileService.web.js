import { getDocumentAsync } from 'expo-document-picker';
import { LIMITS } from 'markdown-vault/core/limits.js';

const ACCEPTED = ['.md', '.markdown', '.txt', '.zip'];
// The browser reads a download's address after the click, and gives no sign when it has.
const DOWNLOAD_GRACE_MS = 60_000;

export const FileService = {
  largestUpload: LIMITS.importBytes,

  /** A download belongs to the browser. */
  clearExports() {},

  async pick() {
    const { assets } = await getDocumentAsync({ base64: false, multiple: true, type: ACCEPTED });

    return (assets ?? []).map(({ file, uri }) => ({
      body: file,
      modifiedAt: file.lastModified,
      name: file.name,
      read: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
      size: file.size,
    }));
  },

  async save({ name, type }, fill) {
    const parts = [];
    await fill((bytes) => parts.push(bytes));

    const href = URL.createObjectURL(new Blob(parts, { type }));
    Object.assign(document.createElement('a'), { download: name, href }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },
};
