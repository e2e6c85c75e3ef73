import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useApp, useLater, useLoad, useRemembered, useReplica } from '../../../contexts';

// The server gives its model a minute and a half, and then quotes.
const ANSWER_TIMEOUT_MS = 120_000;
// The server's clock says when it is midnight, and a long timer would not count the time that a device sleeps.
const QUOTA_CHECK_MS = 30_000;

const readPages = async (client, id, pages) => {
  let thread = await client.getChat({ id });
  for (let page = 1; page < pages && thread.more; page += 1) {
    const earlier = await client.getChat({ before: thread.messages[0].id, id });
    thread = { ...earlier, messages: [...earlier.messages, ...thread.messages] };
  }

  return thread;
};

/** A vault's `thread` of `{ messages, more, quota }`. The last one seen stays on the device, to be read offline. */
export const useThread = (vaultId) => {
  const { billing, client } = useApp();
  const online = useReplica(({ status }) => status.online);
  const isWanted = useIsFocused() && online;
  const [thread, setThread] = useRemembered(`${vaultId}/chat`);
  const pages = useRef(1);

  const load = useCallback(
    () => (isWanted ? readPages(client, vaultId, pages.current) : undefined),
    [client, isWanted, vaultId],
  );
  const { data, error, loading, reload } = useLoad(load);

  useEffect(() => data && setThread(data), [data, setThread]);
  useEffect(() => billing.onChange(reload), [billing, reload]);
  useLater(!loading && thread?.quota.remaining === 0, QUOTA_CHECK_MS, reload);

  return {
    error,
    loading,
    online,
    reload,
    thread,

    async ask(content) {
      // After a failure too the thread is read again, for the quota or for an answer that was lost on its way.
      const { question, quota, ...answer } = await client
        .sendChatMessage({ content, id: vaultId }, { timeout: ANSWER_TIMEOUT_MS })
        .finally(reload);
      const isOlder = ({ id }) => id !== question.id && id !== answer.id;
      setThread((last) => ({
        ...last,
        messages: [...(last?.messages.filter(isOlder) ?? []), question, answer],
        quota,
      }));
    },
    async clear() {
      await client.clearChat({ id: vaultId }).finally(reload);
      setThread((last) => ({ ...last, messages: [], more: false }));
    },
    showEarlier() {
      pages.current += 1;
      reload();
    },
  };
};
