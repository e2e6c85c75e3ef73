const STILL_OPEN_MS = 2000;

const keyOf = ({ scope }, noteId = '') => `mdvault/unsaved/${scope}${noteId}`;

/** A closing page does not wait for IndexedDB, so the last second of typing is left in localStorage, which is instant. */
export const rescue = {
  clear: (replica) =>
    Object.keys(localStorage).forEach((key) => key.startsWith(keyOf(replica)) && localStorage.removeItem(key)),

  /** `unsaved` gives `{ id, base, body }` or nothing. Returns the function that stops guarding. */
  guard: (replica, unsaved) => {
    const handleUnload = (event) => {
      const draft = unsaved();
      try {
        if (!draft) return;
        localStorage.setItem(keyOf(replica, draft.id), JSON.stringify(draft));
        // This runs only if the page stays open after all, and then it saves the note itself.
        setTimeout(() => localStorage.removeItem(keyOf(replica, draft.id)), STILL_OPEN_MS);
      } catch {
        // It does not fit, so the browser asks before it leaves.
        event.preventDefault();
      }
    };
    const events = ['beforeunload', 'pagehide'];
    events.forEach((name) => window.addEventListener(name, handleUnload));
    return () => events.forEach((name) => window.removeEventListener(name, handleUnload));
  },

  /** Saves what a closed page left of this note. If that page did manage to save it, this changes nothing. */
  recover: async (replica, vaultId, noteId) => {
    const draft = localStorage.getItem(keyOf(replica, noteId));
    if (!draft) return;
    await replica.vault(vaultId).saveNote(noteId, JSON.parse(draft));
    localStorage.removeItem(keyOf(replica, noteId));
  },
};
