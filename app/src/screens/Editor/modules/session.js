import { createAnswers } from './answers';
import { createAutosave } from './autosave';
import { createHost } from './host';
import { createLiveLink } from './liveLink';
import { nameIfUntitled } from './naming';
import { rescue } from '../../../services/rescue';

/**
 * One open note: its text, its saving and, once it is shared, its live session. Nothing happens until `start`.
 * The state is `{ id, isDeleted, isRemoved, saving, error, live, people }` together with what the web view reports of itself.
 */
export const createSession = ({ deliver, note, onEvent, replica, vaultId }) => {
  const vault = replica.vault(vaultId);
  const listeners = new Set();
  let state = { id: note.id, isDeleted: Boolean(note.deletedAt), people: [], saving: false };

  const update = (changes) => {
    if (Object.entries(changes).every(([key, value]) => state[key] === value)) return;
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  };

  const here = () => vault.get(state.id) ?? note;

  const host = createHost({
    body: note.body,
    deliver,
    onEdit: (edits) => {
      replica.search.holdBack();
      (live.binding() ?? autosave).edited(edits);
    },
    onEvent: (event) => (event.status ? update(event.status) : onEvent(event)),
    onSelect: (selection) => live.binding()?.selected(selection),
  });
  const autosave = createAutosave({ host, note, onChange: update, replica, vault });
  const live = createLiveLink({ autosave, here, host, onChange: update, replica, vaultId });
  const answers = createAnswers({ here, replica, textHere: host.text, vaultId });

  const catchUp = () => {
    if (!live.binding()) autosave.refresh();
    live.follow();
  };

  const handleReplica = ({ ids, type, vaultId: changedVault }) => {
    if (type === 'conflict') catchUp();
    if (type !== 'entries' || changedVault !== vaultId) return;
    if (ids.includes(state.id)) catchUp();
    if (ids.some((id) => id !== state.id)) host.run('recheckLinks');
  };

  /** Saves now, and rejects if that fails. The state holds the failure too. */
  const flush = () => Promise.all([autosave.flush(), live.flush()]);

  return {
    ask: (question, subject) => answers[question](subject),
    flush,
    save: () => flush().catch(() => {}),
    getState: () => state,
    host,

    /** Saves for the last time. A note that was begun here takes its name from its text, or else stays untitled. */
    finish: async () => {
      await flush();
      if (note.body === '') await nameIfUntitled(vault, state.id, host.text()).catch(() => {});
    },

    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Starts following the device's copy. Returns the function that stops. */
    start: () => {
      const stops = [replica.subscribe(handleReplica), rescue.guard(replica, autosave.unsaved), live.leave];
      if (here().text === note.text) live.follow();
      else catchUp();
      return () => stops.forEach((stop) => stop());
    },
  };
};
