import { standingNotes } from './reader.js';
import { liveUsers } from '../accounts/users.js';
import { notFound } from '../errors.js';

export const profileAddress = (base, handle, docId) => `${base}/@${handle}${docId ? `/${docId}` : ''}`;

const published = (db, user) =>
  standingNotes(db).where('vaults.ownerId', '=', user.id).where('entries.published', '=', 1);

const publishedNote = (db, user, id) =>
  published(db, user).select(['entries.id', 'entries.vaultId']).where('entries.id', '=', id).executeTakeFirst();

export const isPublished = async (db, user, id) => Boolean(await publishedNote(db, user, id));

const userByHandle = async (db, handle) => {
  const user = await liveUsers(db).where('handle', '=', handle.toLowerCase()).executeTakeFirst();
  if (!user) throw notFound('profile');
  return user;
};

/** A note that is published on this profile, and its author. */
export const findPublished = async (db, { handle, id }) => {
  const user = await userByHandle(db, handle);
  const note = await publishedNote(db, user, id);
  if (!note) throw notFound('published note');
  return { note, author: { handle: user.handle, displayName: user.displayName } };
};

/** A profile with its published notes, newest first. Addresses start with `base`. */
export const readProfile = async (app, { handle: asked }, base) => {
  const user = await userByHandle(app.db, asked);
  const { handle, displayName, bio } = user;
  const notes = published(app.db, user).select('entries.updatedAt').orderBy('entries.updatedAt', 'desc');
  const documents = (await app.reader.withTitles(notes)).map((note) => ({
    ...note,
    url: profileAddress(base, handle, note.id),
  }));
  return { handle, displayName, bio, url: profileAddress(base, handle), documents };
};

export const readPublished = async (app, params, base) => {
  const { note, author } = await findPublished(app.db, params);
  const url = profileAddress(base, author.handle, note.id);
  return { id: note.id, url, author, ...(await app.reader.show(note, (fileId) => `${url}/images/${fileId}`)) };
};
