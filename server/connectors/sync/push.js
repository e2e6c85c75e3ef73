import { eachAtOnce } from './run.js';
import { isText } from './walk.js';
import { foldName, folderOf, joinPath, nameOf, numberedPath } from '../../../core/paths.js';
import { inChunks } from '../../database/chunks.js';
import { liveEntries, readBytes } from '../../documents/queries.js';
import { fileProblem } from '../errors.js';

const BATCH_FILES = 100;

const changedMeanwhile = () => fileProblem('It changed on the drive during the sync. The next sync takes it in.');

/** Gives `place(path)`: a path that is free on the drive, in folders that exist there. */
const createPlaces = (run, folders) => {
  // Any other listed file is an upload from a sync that was cut off, and its note goes on from there.
  const skipped = run.problems.keys();
  const taken = new Set([...skipped, ...[...run.pairs.values()].map(({ remotePath }) => remotePath)].map(foldName));
  const makeFolder = async (folder) => {
    const spelt = joinPath(await folderFor(folderOf(folder)), nameOf(folder));
    await run.drive.makeFolder(run.onDrive(spelt));
    return spelt;
  };
  const folderFor = (folder) => {
    const key = foldName(folder);
    if (!folders.has(key)) folders.set(key, makeFolder(folder));
    return folders.get(key);
  };

  return {
    free: (remotePath) => taken.delete(foldName(remotePath)),
    async place(path) {
      const wanted = joinPath(await folderFor(folderOf(path)), nameOf(path));
      let n = 1;
      while (taken.has(foldName(numberedPath(wanted, n)))) n += 1;
      taken.add(foldName(numberedPath(wanted, n)));
      return numberedPath(wanted, n);
    },
  };
};

/** The pair's file, read just before it is replaced or deleted, so that no text is lost which the vault has not seen. */
const readAgreed = async (run, pair) => {
  const seen = await run.read(pair.remotePath);
  if (!seen || seen.content.etag === pair.etag) return seen;
  run.pair({ ...pair, revision: null });
  throw changedMeanwhile();
};

const removeFile = async (run, places, pair) => {
  const seen = await readAgreed(run, pair);
  if (seen) await run.drive.remove(run.onDrive(pair.remotePath), seen);
  places.free(pair.remotePath);
  run.unpair(pair);
};

const sendNote = async (run, places, { id, path, etag }) => {
  const bytes = await readBytes(run.app.db, id, etag);
  // The note has been saved again since the list was read, and goes with the next sync.
  if (!bytes) return;
  const pair = run.pairs.get(id);
  const seen = pair && (await readAgreed(run, pair));
  const wanted = pair && isText(pair.remotePath) ? path.replace(/\.md$/i, '.txt') : path;
  // A drive may ignore letter case, so a change of case alone is not taken there.
  const stays = seen && (foldName(pair.path) === foldName(path) || foldName(pair.remotePath) === foldName(wanted));
  const remotePath = stays ? pair.remotePath : await places.place(wanted);

  const there = stays ? seen : await run.read(remotePath);
  if (there?.content.etag !== etag) {
    if (there && !stays) throw changedMeanwhile();
    await run.drive.write(run.onDrive(remotePath), bytes, there);
  }
  if (seen && !stays) {
    await run.drive.remove(run.onDrive(pair.remotePath), seen);
    places.free(pair.remotePath);
  }
  // Someone could write between our upload and a look at its revision, so the next sync reads the file once instead.
  run.pair({ entryId: id, remotePath, path, etag, revision: null });
};

/** Takes the vault's new, changed, renamed and deleted notes to the drive. */
export const push = async (run, folders) => {
  await run.app.writer.settle(run.vaultId);
  const notes = await liveEntries(run.app.db, run.vaultId)
    .clearSelect()
    .select(['id', 'path', 'etag'])
    .where('kind', '=', 'note')
    .execute();
  const live = new Set(notes.map(({ id }) => id));
  const places = createPlaces(run, folders);

  const inTurns = async (items, work) => {
    for (const batch of inChunks(items, BATCH_FILES)) {
      await eachAtOnce(batch, (item) => run.attempt(item.path, () => work(run, places, item))).finally(() =>
        run.commit(),
      );
    }
  };
  const isChanged = ({ id, path, etag }) => run.pairs.get(id)?.etag !== etag || run.pairs.get(id).path !== path;
  const [paired, fresh] = [true, false].map((has) => notes.filter(({ id }) => run.pairs.has(id) === has));

  // Deletions and renames go first, since they free names.
  await inTurns(
    [...run.pairs.values()].filter(({ entryId }) => !live.has(entryId)),
    removeFile,
  );
  await inTurns(paired.filter(isChanged), sendNote);
  await inTurns(fresh, sendNote);
};
