/**
 * A vault as the index reads it. A shared note's text token changes only when the server has its edits, so while some
 * are unsent the note gets a token that no earlier state of the vault had.
 */
export const withLiveEdits = (replica, vaultId) => {
  const vault = replica.vault(vaultId);
  const launch = Date.now();
  const marked = (entry) =>
    entry?.crdtEpoch && replica.queue.some(({ docId }) => docId === entry.id)
      ? { ...entry, text: `${launch}.${vault.revision}` }
      : entry;

  return {
    get revision() {
      return vault.revision;
    },
    load: vault.load,
    readBodies: vault.readBodies,
    get: (id) => marked(vault.get(id)),
    entries: () => vault.entries().map(marked),
  };
};
