import { titleOf } from '../../core/markdown/outline.js';
import { nameOf } from '../../core/paths.js';
import { array, boolean, integer, nullable, object, string } from '../schemas.js';

const common = {
  kind: { type: 'string', enum: ['note', 'file', 'folder'] },
  id: string,
  vaultId: string,
  path: string,
  etag: nullable(string),
  size: integer,
  createdAt: string,
  updatedAt: string,
  deletedAt: nullable(string),
};
const ofNotes = {
  title: string,
  frontmatter: { type: ['object', 'null'], additionalProperties: true },
  frontmatterInvalid: boolean,
  tags: array(string),
  aliases: array(string),
  links: array(string),
  published: boolean,
  crdtEpoch: nullable(string),
};

export const Entry = object(common, ofNotes);
export const DocumentSummary = object({ ...common, ...ofNotes });
export const Document = object({ ...common, ...ofNotes, body: string });

/** An entry row as the API shows it. A note needs its outline first. */
export const summaryOf = (entry) => {
  const { kind, id, vaultId, path, etag, size, createdAt, updatedAt, deletedAt } = entry;
  const summary = { kind, id, vaultId, path, etag, size, createdAt, updatedAt, deletedAt };
  if (kind !== 'note') return summary;
  const outline = JSON.parse(entry.outline);
  const title = titleOf(path, outline);
  return Object.assign(summary, outline, { title, published: Boolean(entry.published), crdtEpoch: entry.crdtEpoch });
};

/** A note with its body. A collaborator is not shown the folders that it is in. */
export const documentOf = (entry, bytes = entry.bytes, role = 'own') =>
  Object.assign(summaryOf(entry), { body: bytes.toString() }, role !== 'own' && { path: nameOf(entry.path) });
