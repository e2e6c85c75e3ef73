import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { VaultError } from '../core/errors.js';
import { LIMITS, MIB } from '../core/limits.js';
import { checkPath, isClutter, joinPath } from '../core/paths.js';

const BATCH = { bytes: 8 * 1024 * 1024, entries: 2000 };
const EARLIEST_ZIP_TIME = Date.UTC(1980, 0, 2);
const NOTHING = new Uint8Array();

const unfit = (message) => new VaultError(422, 'unreadable_entry', message);

/**
 * Lists a folder, or one file, for import. `skip(path, error)` hears of what cannot be taken. Links are not followed,
 * so nothing outside the folder is uploaded, and a repository's own `.git` is left out.
 * @returns {{ path: string, file: string, updatedAt: Date, isFolder: boolean }[]}
 */
export const listSource = (source, skip) => {
  const entries = [];
  const visit = (file, path, type) => {
    try {
      if (!type.isFile() && !type.isDirectory()) throw unfit('It is a symbolic link or a device.');
      const { size, mtime } = statSync(file);
      if (type.isFile() && size > LIMITS.fileBytes) throw unfit(`A file may be at most ${LIMITS.fileBytes / MIB} MiB.`);
      entries.push({ path: checkPath(path), file, updatedAt: mtime, isFolder: type.isDirectory() });
      if (type.isDirectory()) visitAll(file, path);
    } catch (error) {
      skip(path, error);
    }
  };
  const visitAll = (folder, folderPath) => {
    for (const child of readdirSync(folder, { withFileTypes: true })) {
      const path = joinPath(folderPath, child.name);
      if (child.name !== '.git' && !isClutter(path)) visit(join(folder, child.name), path, child);
    }
  };
  const type = statSync(source);
  if (type.isDirectory()) visitAll(source, '');
  else visit(source, basename(source), type);
  return entries;
};

/** A zip's times have no zone. The library writes them as local, and the server reads them as UTC. */
const zipTime = (date) => {
  const time = new Date(Math.min(Math.max(date, EARLIEST_ZIP_TIME), Date.now()));
  return time.getTime() + time.getTimezoneOffset() * 60_000;
};

const zipOf = (batch, compress) => {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { path, isFolder, updatedAt, bytes } of batch) {
    const name = isFolder ? `${path}/` : path;
    const item = compress ? new ZipDeflate(name, { level: 1 }) : new ZipPassThrough(name);
    item.mtime = zipTime(updatedAt);
    zip.add(item);
    item.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
};

/** The entries as a series of small zips, each with the count of entries that are `done` once it is sent. */
export function* zipsOf(entries, { compress, skip }) {
  let batch = [];
  let size = 0;
  for (const [at, entry] of entries.entries()) {
    try {
      batch.push({ ...entry, bytes: entry.isFolder ? NOTHING : readFileSync(entry.file) });
      size += batch.at(-1).bytes.length;
    } catch (error) {
      skip(entry.path, error);
    }
    if (size < BATCH.bytes && batch.length < BATCH.entries && at < entries.length - 1) continue;
    yield { data: zipOf(batch, compress), done: at + 1 };
    [batch, size] = [[], 0];
  }
}
