import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { VaultError } from '../../core/errors.js';
import { unreachable } from '../../sdk/client.js';
import { openVault } from '../connection.js';
import { megabytes, usageError, withProgress } from '../output.js';

const UNFIT_FOR_A_FILE_NAME = /[\\/:*?"<>|\p{Cc}]/gu;

const download = (client, vault, openTarget) =>
  withProgress(async (show) => {
    const stream = await client.exportVault({ id: vault.id }, { as: 'stream' });
    let size = 0;
    const counted = async function* () {
      try {
        for await (const chunk of stream) {
          show(`Received ${megabytes((size += chunk.length))}`);
          yield chunk;
        }
      } catch {
        throw unreachable('The download was cut short.');
      }
    };
    await pipeline(counted, openTarget());
    return size;
  });

export const commands = {
  async export(vaultName, target, { force }) {
    if (target === '-' && process.stdout.isTTY) throw usageError('A zip cannot be shown. Name a file, or use a pipe.');
    const { client, vault } = await openVault(vaultName);
    if (target === '-') return download(client, vault, () => process.stdout).then(() => undefined);

    const file = target ?? `${vault.name.replace(UNFIT_FOR_A_FILE_NAME, '-')}.zip`;
    if (!force && existsSync(file))
      throw new VaultError(409, 'file_exists', `${file} exists. Add --force to replace it.`);
    // A failed download must not look like an export, or replace a good one.
    const partial = `${file}.${process.pid}.part`;
    try {
      const size = await download(client, vault, () => createWriteStream(partial, { mode: 0o600, flush: true }));
      await rename(partial, file);
      return { result: { file, size }, lines: [`Saved ${file} (${megabytes(size)}).`] };
    } finally {
      await rm(partial, { force: true });
    }
  },
};
