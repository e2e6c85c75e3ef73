const STILL_OPEN_MS = 2000;

const keyOf = (noteId) => `mdvault/unsaved/${noteId}`;

/** A closing page does not wait for IndexedDB, so the last second of typing is left in localStorage, which is instant. */
export const rescue = {
  clear: () => Object.keys(localStorage).forEach((key) => key.startsWith(keyOf('')) && localStorage.removeItem(key)),

  /** `unsaved` gives `{ id, base, body }` or nothing. Returns the function that stops guarding. */
  guard: (unsaved) => {
    const handleUnload = (event) => {
      const draft = unsaved();
      try {
        if (!draft) return;
        localStorage.setItem(keyOf(draft.id), JSON.stringify(draft));
        // This runs only if the page stays open after all, and then it saves the note itself.
        setTimeout(() => localStorage.removeItem(keyOf(draft.id)), STILL_OPEN_MS);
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
  recover: async (vault, noteId) => {
    const draft = localStorage.getItem(keyOf(noteId));
    if (!draft) return;
    await vault.saveNote(noteId, JSON.parse(draft));
    localStorage.removeItem(keyOf(noteId));
  },
};
