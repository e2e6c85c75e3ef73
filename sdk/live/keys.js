import { parseJson } from '../json.js';

/**
 * A shared note on a device is a head, which is written last and names the note's `generation`, and two sets of Yjs
 * updates: `kept` ones that the server has, and `unsent` ones. Each piece has a key of its own, so tabs never
 * overwrite each other, and a write that is cut short damages nothing.
 */
export const HEADS = 'head/';
export const UNSENT = 'unsent/';

export const headKey = (id) => HEADS + id;

/** The start of the keys of a note's pieces of one kind, or with no `generation` of every generation's. */
export const piecesOf = (kind, { id, generation }) => `${kind}/${id}/${generation ? `${generation}/` : ''}`;

/** When the edit under an unsent key was made. */
export const madeAt = (key) => key.split('/')[3];

export const readHead = async (storage, id) => parseJson((await storage.read([headKey(id)]))[0]);

/** Removes a note's head, and then its pieces. */
export const erase = async (storage, id) => {
  await storage.remove([headKey(id)]);
  for (const kind of ['unsent', 'kept']) await storage.remove(await storage.keys(piecesOf(kind, { id })));
};
