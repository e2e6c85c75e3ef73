import { useEffect, useState } from 'react';

import { useApp } from '../../../contexts';

const NONE = [];
/** The first look builds the vault's link index, which must not come between a tap and the note. */
const DELAY_MS = 200;

const isSame = (a, b) => a?.length === b.length && a.every((entry, index) => entry === b[index]);

/** The notes that link to a note, kept up to date; undefined until they are known. */
export const useBacklinks = (vaultId, noteId) => {
  const { replica } = useApp();
  const [backlinks, setBacklinks] = useState();

  useEffect(() => {
    const vault = replica.vault(vaultId);
    let timer;

    const look = () => {
      const next = vault.catalog.get(noteId) ? vault.catalog.backlinks(noteId) : NONE;
      setBacklinks((last) => (isSame(last, next) ? last : next));
    };
    const lookSoon = () => {
      clearTimeout(timer);
      timer = setTimeout(() => vault.load().then(look), DELAY_MS);
    };

    lookSoon();
    const stop = replica.subscribe((event) => event.type === 'entries' && event.vaultId === vaultId && lookSoon());
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [noteId, replica, vaultId]);

  return backlinks;
};
