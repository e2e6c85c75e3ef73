import { LIMITS } from 'markdown-vault/core/limits.js';
import { useState } from 'react';

import { useKeywords } from './useKeywords';
import { useMeaning } from './useMeaning';
import { useApp, useReplica, useVaultSummary } from '../../../contexts';
import { indexingOf, problemOf } from '../modules/news';

const PAGE = 20;

/**
 * Answers what is typed: by keywords at every letter, or by meaning at every pause. When the server cannot answer,
 * `problem` says why and keywords stand in, so `answer.mode` can differ from `mode`.
 */
export const useSearch = ({ mode, onRefused, settled, typed, vaultId }) => {
  const { replica } = useApp();
  const online = useReplica(({ status }) => status.online);
  const summary = useVaultSummary(vaultId);
  const [extended, setExtended] = useState({});

  const limitFor = (text) => (extended.text === text ? extended.limit : PAGE);
  const isSemantic = mode === 'semantic';
  const meaning = useMeaning({
    isWanted: isSemantic && online,
    limit: limitFor(settled),
    onRefused,
    query: typed.trim() && settled.trim(),
    vaultId,
  });
  const byMeaning = isSemantic && online && !meaning.error;
  const keywords = useKeywords({ limit: limitFor(typed), query: byMeaning ? '' : typed, vaultId });

  const { data, error } = byMeaning ? meaning : keywords;
  const answer = data?.query.trim() ? data : undefined;
  const server = isSemantic ? { ...meaning, online } : undefined;
  const device = byMeaning ? undefined : keywords.data;

  return {
    answer,
    busy: byMeaning && (answer?.query !== typed.trim() || answer.limit !== limitFor(settled)),
    error,
    indexing: indexingOf({ device, server, summary }),
    problem: problemOf({ device, server }),
    unindexed: server?.status?.semanticFailed ?? [],

    more() {
      if (
        answer.results.length === answer.limit &&
        answer.limit < LIMITS.searchResults &&
        answer.query.trim() === typed.trim()
      )
        setExtended({ limit: answer.limit + PAGE, text: typed });
    },
    retry() {
      if (!online) replica.sync();
      meaning.reload();
      keywords.reload();
    },
  };
};
