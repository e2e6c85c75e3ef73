import { VaultError } from '../../core/errors.js';
import { checkNotePath, foldName, joinPath, nameOf } from '../../core/paths.js';
import { connect, openVault } from '../connection.js';
import { countOf, table, usageError } from '../output.js';

const PAGE = 10_000;

const missing = (what, path) => new VaultError(404, 'not_found', `There is no ${what} "${path}".`);

/** A path as a shell completes it, as the vault spells it. */
const inVault = (typed) => typed.replace(/^(\.(\/|$))+|\/+$/g, '');

const withoutBody = ({ body: _body, ...summary }) => summary;

const findNote = async ({ client, vault }, path) => (await client.listDocuments({ id: vault.id, path }))[0];

const findFolder = async ({ client, vault }, path) =>
  (await client.listFolders({ id: vault.id })).find((folder) => foldName(folder.path) === foldName(path));

const findEither = async (opened, path) => {
  const entry = (await findNote(opened, path)) ?? (await findFolder(opened, path));
  if (!entry) throw missing('note or folder', path);
  return entry;
};

export const commands = {
  async vaults({ create }) {
    const client = connect();
    const result = await (create === undefined ? client.listVaults() : client.createVault({ name: create }));
    const rows = [result].flat().map(({ id, documentCount, name }) => [id, countOf(documentCount, 'note'), name]);
    return { result, lines: table(rows) };
  },

  async ls(vaultName, typed = '', { long }) {
    const opened = await openVault(vaultName);
    const folder = inVault(typed);
    const notes = [];
    for (let more = true; more;) {
      const page = await opened.client.listDocuments({
        id: opened.vault.id,
        folder,
        after: notes.at(-1)?.path,
        limit: PAGE,
      });
      notes.push(...page);
      more = page.length === PAGE;
    }
    if (folder && notes.length === 0 && !(await findFolder(opened, folder))) throw missing('folder', folder);
    const lines = long
      ? table(notes.map(({ size, updatedAt, path }) => [size, updatedAt, path]))
      : notes.map(({ path }) => path);
    return { result: notes, lines };
  },

  async cat(vaultName, path) {
    const opened = await openVault(vaultName);
    const found = await findNote(opened, inVault(path));
    if (!found) throw missing('note', path);
    const note = await opened.client.getDocument({ id: found.id });
    return { result: note, text: note.body };
  },

  async put(vaultName, typed, file, { ifMatch }) {
    const path = checkNotePath(inVault(typed));
    const { readText } = await import('../input.js');
    const body = await readText(file);
    const opened = await openVault(vaultName);
    const old = await findNote(opened, path);
    if (ifMatch && !old) throw missing('note', path);
    const note = await (old
      ? opened.client.updateDocument({ id: old.id, etag: ifMatch ?? old.etag, body })
      : opened.client.createDocument({ id: opened.vault.id, path, body }));
    const done = old ? (old.etag === note.etag ? 'Unchanged' : 'Updated') : 'Created';
    const warning = note.frontmatterInvalid ? ' (its frontmatter is not valid YAML, and is not indexed)' : '';
    return { result: withoutBody(note), lines: [`${done} ${note.path}${warning}`] };
  },

  async mv(vaultName, from, to) {
    const opened = await openVault(vaultName);
    const { id, kind, path: fromPath } = await findEither(opened, inVault(from));
    const path = /(^\.|\/)$/.test(to) ? joinPath(inVault(to), nameOf(fromPath)) : inVault(to);
    const moved = await (kind === 'note'
      ? opened.client.moveDocument({ id, fromPath, path })
      : opened.client.moveFolder({ id: opened.vault.id, fromPath, path }));
    return { result: withoutBody(moved), lines: [`Moved ${fromPath} to ${moved.path}`] };
  },

  async rm(vaultName, typed, { recursive }) {
    const opened = await openVault(vaultName);
    const { id, kind, path, etag } = await findEither(opened, inVault(typed));
    if (kind === 'note') await opened.client.deleteDocument({ id, etag });
    else if (recursive) await opened.client.deleteFolder({ id: opened.vault.id, path });
    else throw usageError(`"${path}" is a folder. Add --recursive to move all that it holds to the trash.`);
    return { result: { id, kind, path }, lines: [`Moved ${path} to the trash`] };
  },
};
