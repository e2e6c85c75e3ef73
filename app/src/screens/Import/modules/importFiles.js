import { LIMITS } from 'markdown-vault/core/limits.js';
import { isClutter } from 'markdown-vault/core/paths.js';
import { decodeText } from 'markdown-vault/core/text.js';

import { messageOf, roomForNotes, WORDS } from '../../../modules';
import { FileService } from '../../../services';

const ZIP = /\.zip$/i;
const TEXT = /\.(md|markdown|txt)$/i;
const NOTES_PER_WRITE = 50;

export const isZip = ({ name }) => ZIP.test(name);

const readText = async (file) => {
  if (!TEXT.test(file.name)) throw new Error(WORDS.importing.notNote);
  if (file.size > LIMITS.noteFileBytes) throw new Error(WORDS.importing.noteTooLarge);

  return {
    body: decodeText(await file.read()),
    path: file.name.replace(/\.(markdown|txt)$/i, '.md'),
    updatedAt: new Date(file.modifiedAt).toISOString(),
  };
};

/** Text files become notes on this device, which then sync like any others. */
const addTexts = async ({ replica, user, vaultId }, files, report) => {
  const vault = replica.vault(vaultId);
  const room = roomForNotes(user, replica.vaults);
  const fresh = [];
  await vault.load();

  for (const file of files) {
    try {
      const note = await readText(file);
      const existing = vault.catalog.byPath(note.path);
      if (existing) {
        if (existing.kind !== 'note' || (await vault.readNote(existing.id)).body !== note.body)
          throw new Error(WORDS.importing.differs);
        report.unchanged += 1;
      } else if (fresh.length < room) fresh.push(note);
      else throw new Error(WORDS.notes.limitReached);
    } catch (error) {
      report.skipped.push({ path: file.name, reason: messageOf(error) });
    }
  }

  const { created, skipped } = await vault.createNotes(fresh);
  report.imported += created.length;
  report.skipped.push(...skipped.map(({ message, path }) => ({ path, reason: message })));
};

/** A zip is unpacked by the server, and its notes come back by sync. */
const addZip = async ({ client, replica, vaultId }, file, report) => {
  try {
    if (file.size > FileService.largestUpload) throw new Error(WORDS.importing.zipTooLarge(FileService.largestUpload));
    // What is still queued goes first, so that the server can see which paths are taken.
    await replica.sync();
    const answer = await client.importVault({ data: file.body, id: vaultId }, { timeout: 0 });
    for (const count of ['files', 'imported', 'unchanged']) report[count] += answer[count];
    report.skipped = report.skipped.concat(answer.skipped);
    await replica.sync();
  } catch (error) {
    report.skipped.push({
      path: file.name,
      reason: error.status === 0 ? WORDS.importing.zipOffline : messageOf(error),
    });
  }
};

/**
 * Adds picked files to a vault. It overwrites nothing, and one bad file does not stop the others.
 * @param {{ client: object, replica: object, user: object, vaultId: string }} target
 * @param {(progress: { done: number, file: object, total: number }) => void} onProgress
 * @returns {Promise<{ files: number, imported: number, unchanged: number, skipped: { path: string, reason: string }[] }>}
 */
export const importFiles = async (target, picked, onProgress) => {
  const report = { files: 0, imported: 0, skipped: [], unchanged: 0 };
  const wanted = picked.filter(({ name }) => !isClutter(name));
  const texts = wanted.filter((file) => !isZip(file));

  for (let done = 0; done < texts.length; done += NOTES_PER_WRITE) {
    onProgress({ done, file: texts[done], total: wanted.length });
    await addTexts(target, texts.slice(done, done + NOTES_PER_WRITE), report);
  }
  for (const [index, file] of wanted.filter(isZip).entries()) {
    onProgress({ done: texts.length + index, file, total: wanted.length });
    await addZip(target, file, report);
  }

  return report;
};
