import { randomUUID } from 'node:crypto';

const VERSION_INTERVAL_MS = 5 * 60_000;

/** The rules for versions. `rows` collects the ones that a write makes. */
export const createHistory = (now) => {
  const rows = [];

  const record = (note, { etag, size, authorId, source, writtenAt }) => {
    note.versionNumber += 1;
    const { id: docId, versionNumber: number } = note;
    rows.push({ id: randomUUID(), docId, number, etag, size, authorId, source, createdAt: writtenAt });
  };
  const recordCurrent = (note) => {
    record(note, note);
    Object.assign(note, { versionedAt: now, versionedEtag: note.etag });
  };

  return {
    rows,
    record,
    recordCurrent,

    /** The app saves every second, so only its saves are thinned out. */
    isDue: (note, source) => source !== 'app' || Date.parse(now) - Date.parse(note.versionedAt) >= VERSION_INTERVAL_MS,

    /** Keeps the note's text if no version holds it yet. */
    keep(note) {
      if (note.versionedEtag === note.etag) return;
      record(note, note);
      note.versionedEtag = note.etag;
    },
  };
};
