import { LRUCache } from 'lru-cache';
import mime from 'mime-types';
import { Piscina } from 'piscina';

import render from './render.worker.js';
import { titleOf } from '../../core/markdown/outline.js';
import { readEntry } from '../documents/queries.js';
import { notFound } from '../errors.js';
import { ownerEmbeds } from '../realtime/embeds.js';

const INLINE_BYTES = 16 * 1024;
const CACHED_CHARACTERS = 32 * 1024 * 1024;
const CACHED_MS = 10 * 60_000;
// Only the renderer can write this: a note's own angle brackets and quotes are escaped.
const PENDING_IMAGE = /<img src="embed:(\d+)" alt="([^"]*)"([^>]*)>/g;

const imageType = (path) => /^image\/.+/.exec(mime.lookup(path))?.[0];

/** Notes that someone other than their owner could be shown: not in the trash, nor in a deleted vault or account. */
export const standingNotes = (db) =>
  db
    .selectFrom('entries')
    .innerJoin('vaults', 'vaults.id', 'entries.vaultId')
    .innerJoin('users', 'users.id', 'vaults.ownerId')
    .where('entries.deletedAt', 'is', null)
    .where('vaults.deletedAt', 'is', null)
    .where('users.deletedAt', 'is', null);

/** What of a note is shown to someone who may see nothing else of its vault. */
export const createReader = (app) => {
  const workers = new Piscina({
    filename: new URL('./render.worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 5000,
  });
  const rendered = new LRUCache({
    maxSize: CACHED_CHARACTERS,
    sizeCalculation: ({ html }) => html.length + 1,
    ttl: CACHED_MS,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: (_etag, _stale, { context: bytes }) =>
      bytes.length <= INLINE_BYTES ? render(bytes) : workers.run(bytes),
  });
  app.addHook('onClose', () => workers.destroy());

  const titleOfNote = ({ path, outline }) => titleOf(path, JSON.parse(outline));

  /** `images` maps the targets that may be shown to their files. */
  const read = async ({ id, vaultId }) => {
    await app.writer.settle(vaultId);
    const note = await readEntry(app.db, id);
    if (!note?.bytes || note.deletedAt) throw notFound('document');
    await app.outlines.fill([note]);
    const { html, targets } = await rendered.fetch(note.etag, { context: note.bytes });
    const catalog = targets.length > 0 && (await app.catalogOf(vaultId));
    const files = targets.map((target) => [target, catalog.resolve(target, note.path)]);
    const isOwners = await ownerEmbeds(app.db, note);
    const isShown = ([target, file]) => file?.kind === 'file' && imageType(file.path) && isOwners(target, file);
    const images = new Map(files.filter(isShown));
    return { note, html, targets, images };
  };

  const sendImage = async (reply, vaultId, fileId) => {
    const file = fileId && (await readEntry(app.db, fileId));
    const type = file?.vaultId === vaultId && file.kind === 'file' && !file.deletedAt && imageType(file.path);
    if (!type) throw notFound('image');
    // An SVG opened by itself is a page, and must not run scripts as this site.
    reply.header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'; sandbox");
    return reply.type(type).send(file.bytes);
  };

  return {
    sendImage,

    /** A note as `{ title, html, updatedAt }`. Links to other notes are plain text, whether or not those exist. */
    async show(note, addressOf) {
      const { note: current, html, targets, images } = await read(note);
      const placed = html.replace(PENDING_IMAGE, (_tag, at, alt, rest) => {
        const file = images.get(targets[at]);
        return file
          ? `<img src="${encodeURI(addressOf(file.id))}" alt="${alt}"${rest}>`
          : `<span class="missing-image">${alt}</span>`;
      });
      return { title: titleOfNote(current), html: placed, updatedAt: current.updatedAt };
    },

    /** Answers with one of the images that the note shows, named by its `target` or `fileId`. */
    async sendEmbedded(reply, note, { target, fileId }) {
      const { images } = await read(note);
      const file = images.get(target) ?? [...images.values()].find(({ id }) => id === fileId);
      return sendImage(reply, note.vaultId, file?.id);
    },

    /** Runs a query of entries and gives each its `title`. */
    async withTitles(query) {
      const notes = await query.select(['entries.id', 'entries.path', 'entries.outline']).execute();
      for (const note of notes.filter(({ outline }) => outline === null)) {
        [{ outline: note.outline }] = await app.outlines.fill([await readEntry(app.db, note.id)]);
      }
      return notes.map(({ path, outline, ...note }) => ({ ...note, title: titleOfNote({ path, outline }) }));
    },
  };
};
