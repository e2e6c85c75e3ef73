/**
 * Joins a note's live session once the note is shared, and leaves it when that ends. Until it is joined, and after,
 * `autosave` keeps the text. `onChange` gets `{ live }`, the session's state, and `{ people }`.
 */
export const createLiveLink = ({ autosave, host, onChange, onReset, replica, vaultId }) => {
  let joined;

  const leave = () => {
    if (joined?.binding) {
      joined.binding.unbind();
      joined.unsubscribe();
      joined.session.close();
      autosave.resume();
    }
    joined = undefined;
    onChange({ live: undefined });
  };

  const join = async (attempt, { crdtEpoch, id, path, role = 'owner' }) => {
    // Yjs is loaded only for notes that are shared.
    const { bindLiveText } = await import('./liveText');
    const session = await replica.live.open({ crdtEpoch, id, path, role, vaultId });
    if (!session) throw new Error('The shared text is not on this device yet.');

    try {
      while (joined === attempt && autosave.unsaved()) await autosave.flush();
    } catch (error) {
      session.close();
      throw error;
    }
    if (joined !== attempt) return session.close();

    const handleState = () => {
      if (session.getState().status !== 'reset') return onChange({ live: session.getState() });
      // The server has started the note's history again. The next sync brings it, and the session is joined anew.
      leave();
      replica.sync().then(onReset);
    };
    const onPeople = (people) => onChange({ people });
    attempt.binding = bindLiveText({ host, live: session, onPeople });
    attempt.session = session;
    attempt.unsubscribe = session.subscribe(handleState);
    handleState();
  };

  return {
    leave,
    binding: () => joined?.binding,
    flush: () => joined?.session?.flush(),

    /** Call with the note's entry whenever that may have changed. */
    follow: (entry) => {
      const key = entry.crdtEpoch ? `${entry.id} ${entry.crdtEpoch}` : undefined;
      if (key === joined?.key) return;
      leave();
      if (!key) return;

      const attempt = { key };
      joined = attempt;
      // A note whose shared state has not reached this device yet is edited as a plain one, and tried again later.
      join(attempt, entry).catch(() => joined === attempt && leave());
    },
  };
};
