import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { foldName, numberedPath } from 'markdown-vault/core/paths.js';

import { WORDS } from './wording';

// The plain zip format, which is all that fflate writes, counts entries in 16 bits and bytes in 32.
const MAX_ENTRIES = 0xffff;
const MAX_BYTES = 0xffff_ffff;
const [EARLIEST, LATEST] = [Date.UTC(1980, 0, 2), Date.UTC(2099, 0, 1)];
const BREATHE_EVERY = 200;

const clampTime = (time) => Math.min(Math.max(new Date(time ?? Date.now()).getTime(), EARLIEST), LATEST);

/**
 * Streams notes, folders and files into a zip. A path that comes twice is numbered, so that neither text is lost.
 * @param {Iterable | AsyncIterable} entries `{ kind, path, updatedAt, body | bytes | missing }`
 * @param {(bytes: Uint8Array) => void} write
 * @param {(done: number) => void} onProgress
 * @returns {Promise<{ notes: number, missing: number }>} `missing` counts the files that were not at hand
 */
export const writeZip = async (entries, write, onProgress) => {
  const counts = { missing: 0, notes: 0 };
  const taken = new Set();
  let size = 0;

  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    size += bytes.length;
    write(bytes);
  });

  for await (const { body, bytes = new Uint8Array(), kind, missing, path, updatedAt } of entries) {
    if (missing) {
      counts.missing += 1;
      continue;
    }
    let name = path;
    for (let n = 2; taken.has(foldName(name)); n += 1) name = numberedPath(path, n);
    taken.add(foldName(name));

    const file =
      kind === 'note' ? new ZipDeflate(name, { level: 1 }) : new ZipPassThrough(kind === 'folder' ? `${name}/` : name);
    file.mtime = clampTime(updatedAt);
    zip.add(file);
    file.push(kind === 'note' ? strToU8(body) : bytes, true);
    if (kind === 'note') counts.notes += 1;

    if (taken.size > MAX_ENTRIES || size > MAX_BYTES) throw new Error(WORDS.exporting.tooLarge);
    if (taken.size % BREATHE_EVERY === 0) {
      onProgress(counts.notes);
      await new Promise((resolve) => setTimeout(resolve));
    }
  }
  zip.end();

  return counts;
};
