import { useCallback, useEffect, useEffectEvent } from 'react';

import { useAnswer } from './useAnswer';
import { useApp, useLater, useVault } from '../../../contexts';

const TIMEOUT_MS = 15_000;
const REFRESH_MS = { changed: 500, indexing: 2000 };

/** Results from the server's model, and the `status` of its index. No request is made unless `isWanted`. */
export const useMeaning = ({ isWanted, limit, onRefused, query, vaultId }) => {
  const { client } = useApp();
  const { revision, vault } = useVault(vaultId);

  const ask = useCallback(
    async (signal) => {
      if (!isWanted || !query) return undefined;
      const asked = { limit, mode: 'semantic', query, revision: vault.revision };
      const results = await client.semanticSearch({ limit, query, vaultId: vault.id }, { signal, timeout: TIMEOUT_MS });

      return { ...asked, results };
    },
    [client, isWanted, limit, query, vault],
  );
  const askStatus = useCallback(
    (signal) => (isWanted ? client.getIndexStatus({ id: vaultId }, { signal }) : undefined),
    [client, isWanted, vaultId],
  );
  const answer = useAnswer(ask);
  const status = useAnswer(askStatus);

  const { data, error, loading } = answer;
  const pending = status.data?.semanticPending ?? 0;
  const reload = () => [answer, status].forEach((part) => part.reload());

  useLater(!loading && data && data.revision !== revision, REFRESH_MS.changed, reload);
  useLater(!status.loading && pending > 0, REFRESH_MS.indexing, status.reload);

  // A large vault takes minutes, and results that are being read should not move at every step of it.
  const handleProgress = useEffectEvent(() => data && (pending === 0 || data.results.length === 0) && answer.reload());
  useEffect(() => void handleProgress(), [pending]);

  const handleError = useEffectEvent(() => error?.status === 403 && onRefused());
  useEffect(() => void handleError(), [error]);

  return { data, error, loading, reload, status: status.data };
};
