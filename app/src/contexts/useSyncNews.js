import { stemOf } from 'markdown-vault/core/paths.js';
import { useEffect } from 'react';

import { useApp } from './app';
import { useToast } from './notices';
import { WORDS } from '../modules';

/** Announces each new conflict copy, on whatever screen the user is. */
export const useSyncNews = (navigation) => {
  const { replica } = useApp();
  const { toast } = useToast();

  useEffect(
    () =>
      replica?.subscribe(({ conflict, type }) => {
        if (type !== 'conflict') return;
        const { noteId, path, vaultId } = conflict;
        const onPress = () => navigation.navigate('Conflict', { noteId, vaultId });
        toast(WORDS.sync.conflictMade(stemOf(path)), { label: WORDS.sync.compare, onPress });
      }),
    [navigation, replica, toast],
  );
};
