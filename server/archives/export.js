import { once } from 'node:events';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { ZipArchiveEntry, ZipArchiveOutputStream } from 'compress-commons';

import { inBatches } from '../database/chunks.js';
import { entriesOf, liveEntries, withBytes } from '../documents/queries.js';

// The library deflates each entry in a stream of its own, which costs more than all the rest of an export.
const STORED = 0;
const BATCH_BYTES = 2 * 1024 * 1024;
const BATCH_ENTRIES = 200;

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
  const zip = new ZipArchiveOutputStream({ highWaterMark: BATCH_BYTES });
  const add = promisify(zip.entry).bind(zip);

  const fill = async () => {
    for (const batch of inBatches(listed, BATCH_BYTES, BATCH_ENTRIES)) {
      const paths = new Map(batch.map(({ id, path }) => [id, path]));
      const entries = await withBytes(entriesOf(db, vaultId))
        .where('id', 'in', [...paths.keys()])
        .execute();
      for (const { id, kind, bytes, updatedAt } of entries) {
        if (kind === 'folder') await add(headerOf(`${paths.get(id)}/`, updatedAt, 0o755), Buffer.alloc(0));
        else if (bytes) await add(headerOf(paths.get(id), updatedAt, 0o644), bytes);
      }
      if (zip.writableNeedDrain) await once(zip, 'drain');
    }
    zip.finish();
  };
  fill().catch((error) => zip.destroy(error));
  // Iterating joins the many tiny writes of each header into large ones.
  return Readable.from(zip, { objectMode: false });
};
