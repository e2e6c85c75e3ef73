import { eachAtOnce } from './run.js';
import { checkPath, foldName, isClutter, joinPath } from '../../../core/paths.js';

const SYNCED = /.\.(?:md|txt)$/i;
// Drives tell time by the second, so a file this fresh could change again and still be listed the same.
const SETTLING_MS = 3000;

export const isText = (remotePath) => /\.txt$/i.test(remotePath);

/**
 * Lists the connector's folder at every depth. If any part of that fails, all of it does.
 * @returns {Promise<{ files: Map<string, object>, folders: Map<string, string> }>} the .md and .txt files by path,
 *   and the drive's spelling of each folder by its folded path
 */
export const walk = async (run) => {
  const files = new Map();
  const folders = new Map([['', '']]);
  const now = run.app.now();

  const visit = async (folder, deeper) => {
    for (const { name, isFolder, size, modifiedAt, etag } of await run.drive.list(run.onDrive(folder))) {
      const remotePath = joinPath(folder, name);
      if (isClutter(remotePath) || !(isFolder || SYNCED.test(name))) continue;
      if (!(await run.attempt(remotePath, () => checkPath(remotePath)))) continue;
      if (isFolder) {
        folders.set(foldName(remotePath), remotePath);
        deeper.push(remotePath);
      } else {
        const telling = (etag || modifiedAt) && !(Math.abs(now - modifiedAt) < SETTLING_MS);
        const revision = telling ? JSON.stringify([etag, size, modifiedAt]) : null;
        files.set(remotePath, { remotePath, size: size || 0, modifiedAt, revision });
      }
    }
  };

  for (let level = ['']; level.length > 0;) {
    const deeper = [];
    await eachAtOnce(level, (folder) => visit(folder, deeper));
    level = deeper;
  }
  return { files, folders };
};
