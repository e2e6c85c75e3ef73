import { SHARED } from 'markdown-vault/sdk';

const RETRY_MS = 2000;
/** A session that ends so is over, but a new one may follow: after a restore, or a new invitation. */
const ENDINGS = ['removed', 'reset'];

/**
 * Joins a note's live session once the note is shared, and leaves it when that ends. Until it is joined, and after,
 * `autosave` keeps the text. `here` gives the note's entry. `onChange` gets `{ live }`, the session's state,
 * `{ people }`, and `{ isRemoved }` when the note's owner has stopped sharing it.
 */
export const createLiveLink = ({ autosave, here, host, onChange, replica, vaultId }) => {
  let joined;
  let retry;

  const leave = () => {
    clearTimeout(retry);
    if (joined?.binding) {
      joined.binding.unbind();
      joined.unsubscribe();
      joined.session.close();
      autosave.resume();
    }
    joined = undefined;
    onChange({ live: undefined });
  };

  const tryLater = () => {
    leave();
    retry = setTimeout(follow, RETRY_MS);
  };

  const bind = (attempt, session) => {
    const handleState = () => {
      const live = session.getState();
      if (!ENDINGS.includes(live.status)) return onChange({ isRemoved: false, live });
      onChange({ isRemoved: live.status === 'removed' && vaultId === SHARED });
      tryLater();
      autosave.refresh();
    };
    Object.assign(attempt, { session, unsubscribe: session.subscribe(handleState) });
    handleState();
  };

  const join = async (attempt, { crdtEpoch, id, path, role = 'owner' }) => {
    // Yjs is loaded only for notes that are shared.
    const { bindLiveText } = await import('./liveText');
    const session = await replica.live.open({ crdtEpoch, id, path, role, vaultId });

    try {
      // The session takes the text over at a moment when no save or read is under way.
      while (session && joined === attempt && !autosave.isIdle()) await autosave.flush();
      if (!session || joined !== attempt) return;
      attempt.binding = bindLiveText({ host, live: session, onPeople: (people) => onChange({ people }) });
      bind(attempt, session);
    } finally {
      if (!attempt.binding) session?.close();
    }
  };

  const follow = () => {
    const entry = here();
    const key = entry.crdtEpoch ? `${entry.id} ${entry.crdtEpoch}` : undefined;
    if (key === joined?.key) return;
    leave();
    if (!key) return;

    const attempt = { key };
    joined = attempt;
    // There is no session while plain edits are queued, or before the shared text has reached this device.
    const retryUnlessBound = () => joined === attempt && !attempt.binding && tryLater();
    join(attempt, entry).then(retryUnlessBound, retryUnlessBound);
  };

  return {
    /** Call whenever the note's entry may have changed. */
    follow,
    leave,
    binding: () => joined?.binding,
    flush: () => joined?.session?.flush(),
  };
};
