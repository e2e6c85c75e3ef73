import { useCallback } from 'react';

import { useAnswer } from './useAnswer';
import { useApp, useLater, useVault } from '../../../contexts';

const REFRESH_MS = { changed: 150, indexing: 1000 };

/** Results from the device's index, which follow the notes as they change. An empty query only opens the index. */
export const useKeywords = ({ limit, query, vaultId }) => {
  const { replica } = useApp();
  const { revision, vault } = useVault(vaultId);

  const ask = useCallback(
    async (signal) => {
      await vault.load();
      const asked = { limit, mode: 'keyword', query, revision: vault.revision };

      return { ...asked, ...(await replica.search.query(vault.id, query, { limit, signal })) };
    },
    [limit, query, replica, vault],
  );
  const answer = useAnswer(ask);
  const { data, loading, reload } = answer;

  useLater(!loading && data && data.revision !== revision, REFRESH_MS.changed, reload);
  useLater(!loading && data?.pending > 0 && !data.error, REFRESH_MS.indexing, reload);

  return answer;
};
