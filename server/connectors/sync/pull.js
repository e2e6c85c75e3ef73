import { eachAtOnce } from './run.js';
import { isText } from './walk.js';
import { LIMITS } from '../../../core/limits.js';
import { foldName, numberedPath } from '../../../core/paths.js';
import { inBatches } from '../../database/chunks.js';
import { tooLarge } from '../../errors.js';

const BATCH_BYTES = 4 * 1024 * 1024;
const BATCH_FILES = 100;

const notePathOf = (remotePath) => remotePath.replace(/\.txt$/i, '.md');

/** The pairs whose file has left the drive. A listing can be partial, so the drive is asked about each one. */
const findGone = async (run, files) => {
  const listedKeys = new Set([...files.keys()].map(foldName));
  const gone = new Set();
  await eachAtOnce(
    [...run.pairs.values()].filter(({ remotePath }) => !files.has(remotePath)),
    (pair) =>
      run.attempt(pair.remotePath, async () => {
        // A drive that ignores letter case still answers for the name that a file had before.
        if (listedKeys.has(foldName(pair.remotePath)) || !(await run.read(pair.remotePath))) gone.add(pair);
      }),
  );
  return gone;
};

/** Gives `claim(file, content)`, which takes from `gone` the pair that a new file is a rename of. */
const followRenames = (gone) => {
  const candidates = new Map();
  for (const pair of gone) {
    for (const key of [foldName(pair.remotePath), pair.etag]) {
      if (!candidates.has(key)) candidates.set(key, []);
      candidates.get(key).push(pair);
    }
  }
  const take = (pairs = []) => {
    while (pairs.length > 0) {
      const pair = pairs.pop();
      if (gone.delete(pair)) return pair;
    }
    return undefined;
  };
  // Empty files are all alike, so they say nothing about which note they were.
  return ({ remotePath }, { etag, size }) =>
    take(candidates.get(foldName(remotePath))) ?? (size > 0 ? take(candidates.get(etag)) : undefined);
};

/** Takes in a changed file. Only when the note has changed too do the clocks matter, and the loser is a version. */
const takeChange = async (draft, note, agreedEtag, { modifiedAt, content }) => {
  const driveWins = note.etag === agreedEtag || modifiedAt > Date.parse(note.writtenAt);
  if (driveWins || note.etag === content.etag) await draft.update(note, content);
  else await draft.keepAsVersion(note, content);
};

/** The note for a file that has none: the one of that name, if it is the same document, or else a new one. */
const noteFor = async (run, draft, file) => {
  const { remotePath, content, modifiedAt } = file;
  for (let n = 1; ; n += 1) {
    const path = numberedPath(notePathOf(remotePath), n);
    const note = await draft.byPath(path);
    const updatedAt =
      modifiedAt > 0 && modifiedAt < Date.parse(draft.now) ? new Date(modifiedAt).toISOString() : draft.now;
    if (!note) return draft.create({ path, content, updatedAt });
    const pair = run.pairs.get(note.id);
    // This is our own upload of a renamed note, from a sync that was cut off. The push finishes the rename.
    if (pair && pair.path !== note.path && note.etag === content.etag) return undefined;
    if (note.kind === 'note' && !pair && (note.etag === content.etag || (n === 1 && !isText(remotePath)))) {
      await takeChange(draft, note, undefined, file);
      return note;
    }
  }
};

const takeFile = async (run, draft, file, pair) => {
  const { remotePath, content, revision } = file;
  const agreed = { remotePath, etag: content.etag, revision };
  const note = pair && (await draft.byId(pair.entryId));
  const edited = pair?.etag !== content.etag;

  // A note that was erased from the trash cannot come back.
  if (!note || (!note.etag && edited)) {
    const found = await noteFor(run, draft, file);
    if (pair) run.unpair(pair);
    return found && run.pair({ ...agreed, entryId: found.id, path: found.path });
  }
  let { path } = pair;
  if (note.deletedAt && edited) {
    ({ path } = await draft.revive(note, await draft.freePath(notePathOf(remotePath))));
  } else if (!note.deletedAt && remotePath !== pair.remotePath && note.path === pair.path) {
    const wanted = notePathOf(remotePath);
    ({ path } = await draft.move(note, foldName(wanted) === note.pathKey ? wanted : await draft.freePath(wanted)));
  }
  if (edited) await takeChange(draft, note, pair.etag, file);
  return run.pair({ ...agreed, entryId: note.id, path });
};

const download = async (run, batch) => {
  const contents = new Map();
  await eachAtOnce(batch, ({ remotePath, size }) =>
    run.attempt(remotePath, async () => {
      if (size > LIMITS.noteBytes) throw tooLarge('A note', LIMITS.noteBytes);
      contents.set(remotePath, (await run.read(remotePath))?.content);
    }),
  );
  return batch.map((file) => ({ ...file, content: contents.get(file.remotePath) })).filter(({ content }) => content);
};

/** Brings the drive's new, changed and renamed files into the vault, and gives the pairs whose file is gone. */
export const pull = async (run, files) => {
  const gone = await findGone(run, files);
  const claimRenamed = followRenames(gone);
  const known = new Map([...run.pairs.values()].map((pair) => [pair.remotePath, pair]));
  const changed = [...files.values()]
    .filter(({ remotePath, revision }) => !revision || revision !== known.get(remotePath)?.revision)
    // Of a.md and a.txt, the first gets the name a.md.
    .sort((a, b) => isText(a.remotePath) - isText(b.remotePath));

  for (const batch of inBatches(changed, BATCH_BYTES, BATCH_FILES)) {
    const isFull = gone.size === 0 && [...run.problems.values()].some(({ code }) => code === 'document_limit');
    const arrived = await download(run, isFull ? batch.filter(({ remotePath }) => known.has(remotePath)) : batch);
    await run.commit(async (draft) => {
      await draft.load({
        ids: arrived.flatMap(({ remotePath }) => known.get(remotePath)?.entryId ?? []),
        paths: arrived.map(({ remotePath }) => notePathOf(remotePath)),
      });
      for (const file of arrived) {
        const pair = known.get(file.remotePath) ?? claimRenamed(file, file.content);
        await run.attempt(file.remotePath, () => takeFile(run, draft, file, pair));
      }
    });
  }
  return [...gone];
};
