import { useCallback, useEffect, useEffectEvent } from 'react';

import { useApp, useLoad, useReplica } from '../../../contexts';
import { WORDS } from '../../../modules';

/** Who a note is shared with and how, as the server has it. It loads again by itself once the note has got there. */
export const useSharing = (id) => {
  const { client, replica } = useApp();
  const lastSyncAt = useReplica(({ status }) => status.lastSyncAt);
  const isUnsynced = useReplica(({ queue }) => queue.some(({ docId, op }) => docId === id && op === 'create'));

  const load = useCallback(async () => {
    // Others should get what was just typed, and a note made a moment ago has to reach the server first.
    if (replica.queue.some(({ docId }) => docId === id)) await replica.sync();
    const [people, links, publishing] = await Promise.all([
      client.listCollaborators({ id }),
      client.listShareLinks({ id }),
      client.getPublished({ id }),
    ]);

    return { links, people, publishing };
  }, [client, id, replica]);
  const { data, error, reload } = useLoad(load);

  const retry = useEffectEvent(() => error && reload());
  useEffect(() => void retry(), [lastSyncAt]);

  /** New readers get the server's text, which must not hold a passage that has been taken out here. */
  const requireSent = async () => {
    const isUnsent = () => replica.queue.some(({ docId, hasText }) => docId === id && hasText);
    if (isUnsent()) await replica.sync();
    if (isUnsent()) throw new Error(WORDS.share.unsent);
  };

  return { data, error, isUnsynced, reload, requireSent };
};
