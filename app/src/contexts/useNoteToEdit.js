import { isOffline } from 'markdown-vault/sdk';
import { useCallback, useMemo } from 'react';

import { useApp } from './app';
import { useLoad } from './useLoad';
import { rescue } from '../services';

const readAlready = new WeakMap();

/** Reads a note for the editor, with any typing that a closed page left behind. */
const readStored = async (replica, vaultId, noteId) => {
  await rescue.recover(replica, vaultId, noteId);
  return replica.vault(vaultId).readNote(noteId);
};

const readForEditing = (replica, vaultId, noteId) => {
  const read = () => readStored(replica, vaultId, noteId);

  // A link or a search result can name a note that has not reached this device yet.
  return read().catch((error) =>
    error.status === 404 || isOffline(error) ? replica.sync().then(read) : Promise.reject(error),
  );
};

/** Reads a note before its screen opens, which then has the text in its first frame. The screen reports a failure. */
export const readAhead = async (replica, vaultId, noteId) =>
  readAlready.set(replica, await readStored(replica, vaultId, noteId).catch(() => undefined));

/** The note that the editor starts from, as `useLoad` gives it. */
export const useNoteToEdit = (vaultId, noteId) => {
  const { replica } = useApp();

  const ready = useMemo(() => {
    const note = readAlready.get(replica);
    readAlready.delete(replica);
    return note?.id === noteId ? note : undefined;
  }, [noteId, replica]);

  const read = useCallback(() => readForEditing(replica, vaultId, noteId), [noteId, replica, vaultId]);
  const loaded = useLoad(ready ? undefined : read);

  return ready ? { data: ready } : loaded;
};
