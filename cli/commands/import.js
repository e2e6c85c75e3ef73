import { createReadStream, statSync } from 'node:fs';

import { VaultError } from '../../core/errors.js';
import { LIMITS } from '../../core/limits.js';
import { openVault } from '../connection.js';
import { listSource, zipsOf } from '../folder.js';
import { countOf, EXIT, megabytes, remark, withProgress } from '../output.js';

const SKIPS_SHOWN = 20;
const CHUNK_BYTES = 1024 * 1024;

const importZip = (send, source, show) => {
  const size = source === '-' ? 0 : statSync(source).size;
  if (size > LIMITS.importBytes) {
    throw new VaultError(
      413,
      'too_large',
      `A zip may be at most ${LIMITS.importBytes / 2 ** 30} GiB. Import its folder.`,
    );
  }
  const stream = source === '-' ? process.stdin : createReadStream(source, { highWaterMark: CHUNK_BYTES });
  const counted = async function* () {
    let sent = 0;
    for await (const chunk of stream) {
      show(`Sent ${megabytes((sent += chunk.length))}${size ? ` of ${megabytes(size)}` : ''}`);
      yield chunk;
    }
  };
  return send(counted());
};

/** Sent in small zips, so that memory stays flat, and a second run carries on where an interrupted one stopped. */
const importFolder = async (send, source, show, { compress }) => {
  const total = { imported: 0, files: 0, unchanged: 0, skipped: [] };
  const skip = (path, { code, message }) => total.skipped.push({ path, code, reason: message });
  const entries = listSource(source, skip);
  for (const { data, done } of zipsOf(entries, { compress, skip })) {
    const { skipped, ...counts } = await send(data);
    total.skipped.push(...skipped);
    for (const [name, count] of Object.entries(counts)) total[name] += count;
    show(`Sent ${done} of ${entries.length} files and folders`);
  }
  return total;
};

export const commands = {
  async import(vaultName, source) {
    const isZip = source === '-' || (statSync(source).isFile() && /\.zip$/i.test(source));
    const { client, vault } = await openVault(vaultName);
    const send = (data) => client.importVault({ id: vault.id, data }, { timeout: 0 });
    // Plain HTTP means this machine, where packing would cost more time than it saves.
    const options = { compress: client.url.startsWith('https:') };
    const result = await withProgress((show) => (isZip ? importZip : importFolder)(send, source, show, options));

    const { imported, files, unchanged, skipped } = result;
    for (const { path, reason } of skipped.slice(0, SKIPS_SHOWN)) remark(`Skipped ${path}: ${reason}`);
    if (skipped.length > SKIPS_SHOWN) remark(`Skipped ${skipped.length - SKIPS_SHOWN} more, which --json lists.`);
    const added = `${countOf(imported, 'note')} and ${countOf(files, 'other file')}`;
    return {
      result,
      lines: [`Imported ${added}; ${unchanged} unchanged, ${skipped.length} skipped.`],
      exitCode: skipped.length > 0 ? EXIT.partial : 0,
    };
  },
};
