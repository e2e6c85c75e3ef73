import { setImmediate as breathe } from 'node:timers/promises';

import { VaultError } from '../../core/errors.js';
import { LIMITS } from '../../core/limits.js';
import { checkPath, isClutter, isNotePath } from '../../core/paths.js';
import { inBatches } from '../database/chunks.js';
import { fileContent, noteContent } from '../documents/content.js';
import { tooLarge } from '../errors.js';

const BATCH_BYTES = 4 * 1024 * 1024;
const BATCH_ENTRIES = 1000;

const describe = (item) => {
  const path = item.path.replace(/^(\.\/)+/, '');
  if (path.endsWith('/')) return { ...item, path: path.slice(0, -1), kind: 'folder' };
  return { ...item, path, kind: isNotePath(path) ? 'note' : 'file' };
};

const contentOf = async ({ kind, path, size, read }) => {
  checkPath(path);
  if (kind === 'folder') return undefined;
  if (kind === 'note' && size > LIMITS.noteFileBytes) throw tooLarge('A note', LIMITS.noteBytes);
  if (size > LIMITS.fileBytes) throw tooLarge('A file', LIMITS.fileBytes);
  return (kind === 'note' ? noteContent : fileContent)(await read());
};

/**
 * Adds a zip's entries to a vault, in batches. Nothing is overwritten: what is there already counts as `unchanged`,
 * and what differs or cannot be taken is `skipped`, with the reason.
 */
export const importItems = async (app, actor, vaultId, items) => {
  const report = { imported: 0, files: 0, unchanged: 0, skipped: [] };
  const skip = (path, error) => {
    if (!(error instanceof VaultError)) throw error;
    report.skipped.push({ path, code: error.code, reason: error.message });
  };

  const add = async (draft, { kind, path, content, updatedAt }) => {
    const existing = await draft.byPath(path);
    if (existing?.kind !== kind) {
      await draft.create({ kind, path, content, updatedAt: updatedAt < draft.now ? updatedAt : draft.now });
      if (kind !== 'folder') report[kind === 'note' ? 'imported' : 'files'] += 1;
    } else if (kind !== 'folder') {
      if (existing.etag === content.etag) report.unchanged += 1;
      else
        throw new VaultError(409, 'path_taken', `A different ${kind} is already at "${existing.path}", and was kept.`);
    }
  };

  const wanted = items.map(describe).filter(({ path }) => path && !isClutter(path));
  for (const batch of inBatches(wanted, BATCH_BYTES, BATCH_ENTRIES)) {
    const ready = [];
    for (const item of batch) {
      await contentOf(item).then(
        (content) => ready.push({ ...item, content }),
        (error) => skip(item.path, error),
      );
    }
    // Nothing here waits for I/O, so other requests need to be given a turn.
    await breathe();
    await app.writer.write(actor, vaultId, async (draft) => {
      await draft.load({ paths: ready.map(({ path }) => path) });
      for (const item of ready) await add(draft, item).catch((error) => skip(item.path, error));
    });
    await breathe();
  }
  return report;
};
