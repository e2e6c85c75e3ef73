import { VaultError } from './errors.js';
import { LIMITS } from './limits.js';
import { byteLength, hasLoneSurrogate } from './text.js';

const PLAIN_ASCII = /^[ -~]*$/;
const CONTROL = /\p{Cc}/u;
const ABSOLUTE = /^(?:[a-z]:)?\//i;
const NOTE_EXTENSION = /[^/]\.md$/i;
const EXTENSION = /(?<=.)\.[^.\s]+$/;
const CLUTTER_FOLDER = /(?:^|\/)(?:__MACOSX|\.(?:Spotlight-V100|Trashes|TemporaryItems|fseventsd))(?:\/|$)/;
// What file managers leave behind, then the lock, swap and backup files of editors.
const CLUTTER_NAME = /^(?:\.DS_Store|Thumbs\.db|desktop\.ini)$|^(?:\._|\.#|\.~lock\.|~\$)|^#.*#$|(?:\.sw[m-px]|~)$/i;

/** The key under which two spellings of a path, title or tag are the same: letter case and Unicode form are folded. */
export const foldName = (text) =>
  PLAIN_ASCII.test(text) ? text.toLowerCase() : text.toLowerCase().normalize('NFC').replace(/ς/g, 'σ');

/** `a/b/c.md` gives `a/b`; a path at the top gives the empty string. */
export const folderOf = (path) => path.slice(0, Math.max(path.lastIndexOf('/'), 0));

/** `a/b/c.md` gives `c.md`. */
export const nameOf = (path) => path.slice(path.lastIndexOf('/') + 1);

/** `a/b/c.md` gives `c`. */
export const stemOf = (path) => nameOf(path).replace(EXTENSION, '');

/** `a/b/c.md` gives `a/b/c`. Any other extension stays. */
export const withoutMd = (path) => path.replace(/\.md$/i, '');

/** The path of `name` in `folder`, where the empty string is the top of the vault. */
export const joinPath = (folder, name) => (folder ? `${folder}/${name}` : name);

/** Where a path with `.` and `..` leads from `folder`. It never leaves the vault. */
export const followPath = (folder, relativePath) => {
  const names = folder ? folder.split('/') : [];
  for (const name of relativePath.split('/')) {
    if (name === '..') names.pop();
    else if (name && name !== '.') names.push(name);
  }
  return names.join('/');
};

/** `a/b/c.md` gives `['a', 'a/b']`. */
export const ancestorsOf = (path) => {
  const ancestors = [];
  for (let end = path.indexOf('/'); end >= 0; end = path.indexOf('/', end + 1)) ancestors.push(path.slice(0, end));
  return ancestors;
};

/** Whether `path` lies somewhere below `folder`, in any spelling. A folder is not inside itself. */
export const isInside = (path, folder) => (folder ? foldName(path).startsWith(`${foldName(folder)}/`) : path !== '');

/** Whether a file manager or an editor wrote this path for its own use. */
export const isClutter = (path) => CLUTTER_NAME.test(nameOf(path)) || CLUTTER_FOLDER.test(path);

/** Whether the file at `path` is a note, rather than an attachment or clutter. */
export const isNotePath = (path) => NOTE_EXTENSION.test(path) && !isClutter(path);

const faultOf = (path) => {
  if (typeof path !== 'string' || path === '') return 'A path cannot be empty.';
  if (path.length > LIMITS.pathBytes || byteLength(path) > LIMITS.pathBytes) {
    return `A path can be at most ${LIMITS.pathBytes} bytes long.`;
  }
  if (CONTROL.test(path) || hasLoneSurrogate(path)) return 'A path cannot hold control or broken characters.';
  if (path.includes('\\')) return 'A path cannot hold a backslash. Separate folders with "/".';
  if (ABSOLUTE.test(path)) return 'A path starts inside the vault, not with "/" or a drive letter.';

  const names = path.split('/');
  if (names.length > LIMITS.pathLevels) return `A path can be at most ${LIMITS.pathLevels} levels deep.`;
  if (names.includes('..') || names.includes('.')) return 'A path cannot leave its folder with "." or "..".';
  if (names.some((name) => name.trim() === '')) return 'Every folder and file in a path needs a name.';
  return undefined;
};

/**
 * Returns `path` as it is spelt, if a folder or a file can have it.
 * @throws {VaultError} 400, naming the cause
 */
export const checkPath = (path) => {
  const fault = faultOf(path);
  if (fault) throw new VaultError(400, 'invalid_path', fault);
  return path;
};

/**
 * Returns `path` as it is spelt, if a note can have it.
 * @throws {VaultError} 400, naming the cause
 */
export const checkNotePath = (path) => {
  if (isNotePath(checkPath(path))) return path;
  const fault = isClutter(path)
    ? `"${nameOf(path)}" is named like a system or temporary file. Choose another name.`
    : 'A note needs a name that ends in ".md".';
  throw new VaultError(400, 'invalid_path', fault);
};

/**
 * Returns `path` as it is spelt, if an entry of this kind can have it.
 * @param {'note' | 'file' | 'folder'} kind
 * @throws {VaultError} 400, naming the cause
 */
export const checkPathFor = (kind, path) => {
  if (kind === 'note') return checkNotePath(path);
  checkPath(path);
  if (kind === 'file' && isNotePath(path)) throw new VaultError(400, 'invalid_path', 'Only a note may end in .md.');
  return path;
};

/** Adds to a name before its extension. A path near the length limit is shortened to fit. */
const withSuffix = (path, suffix) => {
  const extension = nameOf(path).match(EXTENSION)?.[0] ?? '';
  const ending = suffix + extension;
  const characters = [...path.slice(0, path.length - extension.length)];
  while (characters.length > 0 && byteLength(characters.join('') + ending) > LIMITS.pathBytes) characters.pop();
  return characters.join('') + ending;
};

/** `a.md` gives `a (conflict).md`, then `a (conflict 2).md`. */
export const conflictPath = (path, n = 1) => withSuffix(path, n > 1 ? ` (conflict ${n})` : ' (conflict)');

/** `a.md` gives itself, then `a 2.md`. */
export const numberedPath = (path, n = 1) => (n > 1 ? withSuffix(path, ` ${n}`) : path);
