export const MIB = 1024 * 1024;
const NOTE_BYTES = 5 * MIB;

export const LIMITS = {
  noteBytes: NOTE_BYTES,
  // As a file: UTF-16 takes up to twice the room of the same note in UTF-8.
  noteFileBytes: 2 * NOTE_BYTES,
  // A note's frontmatter, tags and links travel with every listing of it, and are held in memory.
  frontmatterLength: 250_000,
  tagsPerNote: 10_000,
  linksPerNote: 25_000,
  fileBytes: 50 * MIB,
  importBytes: 2048 * MIB,
  importEntries: 100_000,
  pathBytes: 1024,
  pathLevels: 64,
  queryLength: 1000,
  searchResults: 100,
  vaultNameLength: 80,
  passwordMinLength: 8,
  passwordMaxLength: 256,
  linkViews: 1_000_000_000,
  versionsPerNote: 100,
  trashDays: 30,
};

export const PLANS = {
  free: { documents: 500, chatMessagesPerDay: 20, semanticSearch: false },
  pro: { documents: Infinity, chatMessagesPerDay: 200, semanticSearch: true },
};
