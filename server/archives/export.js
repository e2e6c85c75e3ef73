import { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { ZipArchiveEntry, ZipArchiveOutputStream } from 'compress-commons';

import { inBatches } from '../database/chunks.js';
import { liveEntries, withBytes } from '../documents/queries.js';

// The library deflates each entry in a stream of its own, which costs more than all the rest of an export.
const STORED = 0;
const BATCH_BYTES = 2 * 1024 * 1024;
const BATCH_ENTRIES = 200;
const WRITES_PER_PART = 4096;

/**
 * The library writes a header field by field, and the whole directory at once. A stream would queue millions of tiny
 * writes for a large vault, so they are joined here instead, and taken in parts.
 */
class Zip extends ZipArchiveOutputStream {
  #parts = [];
  #writes = [];

  #join() {
    this.#parts.push(Buffer.concat(this.#writes.splice(0)));
  }

  write(data) {
    const bytes = Buffer.isBuffer(data) ? data : Buffer.from(data);
    this.offset += bytes.length;
    if (this.#writes.push(bytes) === WRITES_PER_PART) this.#join();
  }

  takeParts() {
    this.#join();
    return this.#parts.splice(0);
  }
}

const headerOf = (path, updatedAt, mode) => {
  // The library drops the slash again. Without it, it would take "Todo:" for a drive letter and drop that.
  const header = new ZipArchiveEntry(`/${path}`);
  header.setTime(new Date(updatedAt));
  header.setUnixMode(mode);
  header.setMethod(STORED);
  return header;
};

/**
 * The vault as a zip, streamed. Entries are listed first and then read by id, so one that is moved or edited meanwhile
 * is still there exactly once.
 */
export const exportVault = async (db, vaultId) => {
  const listed = await liveEntries(db, vaultId)
    .clearSelect()
    .select(['id', 'path', 'size'])
    .orderBy('pathKey')
    .execute();
  const zip = new Zip();
  const add = promisify(zip.entry).bind(zip);

  const parts = async function* () {
    for (const batch of inBatches(listed, BATCH_BYTES, BATCH_ENTRIES)) {
      const paths = new Map(batch.map(({ id, path }) => [id, path]));
      // Given the vault as well, SQLite would walk all of it for each batch.
      const entries = await withBytes(db.selectFrom('entries').select(['id', 'kind', 'updatedAt']))
        .where('id', 'in', [...paths.keys()])
        .execute();
      for (const { id, kind, bytes, updatedAt } of entries) {
        if (kind === 'folder') await add(headerOf(`${paths.get(id)}/`, updatedAt, 0o755), Buffer.alloc(0));
        else if (bytes) await add(headerOf(paths.get(id), updatedAt, 0o644), bytes);
      }
      yield* zip.takeParts();
    }
    zip.finish();
    yield* zip.takeParts();
  };
  return Readable.from(parts(), { objectMode: false });
};
