import { useRemembered, useTask } from '../../../contexts';

/**
 * The question being written. One that is sent is kept until it is answered, so after a failure or a relaunch it is
 * back in the field, before whatever was typed meanwhile.
 */
export const useDraft = (vaultId, ask) => {
  const [{ sent, typed }, setDraft] = useRemembered(`${vaultId}/question`, { typed: '' });

  const { busy, error, reset, run } = useTask(async (question) => {
    setDraft({ sent: question, typed: '' });
    await ask(question);
    setDraft((last) => ({ typed: last.typed }));
  });

  const text = busy || !sent ? typed : `${sent} ${typed}`.trimEnd();

  return {
    error,
    send: () => run(text.trim()),
    sending: busy ? sent : undefined,
    setText(next) {
      setDraft({ sent: busy ? sent : undefined, typed: next });
      reset();
    },
    text,
  };
};
