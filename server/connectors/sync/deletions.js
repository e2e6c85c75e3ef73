const MOST_WITHOUT_ASKING = 20;

/**
 * Moves the notes of deleted files to the trash. A drive that is unmounted or reset looks like one where everything was
 * deleted, so more than half of the files, or more than 20, wait for the user's answer.
 * @param {import('./run.js').Pair[]} gone
 * @param {{ deletions: 'confirm' | 'keep' | null, pendingDeletions: number }} answer and how many it was about
 * @returns {Promise<import('./run.js').Pair[]>} the pairs that wait
 */
export const applyDeletions = async (run, gone, { deletions, pendingDeletions }) => {
  const doomed = [];
  if (gone.length === 0) return doomed;
  const total = run.pairs.size;

  await run.commit(async (draft) => {
    await draft.load({ ids: gone.map(({ entryId }) => entryId) });
    for (const pair of gone) {
      const note = await draft.byId(pair.entryId);
      const untouched = !note.deletedAt && note.etag === pair.etag && note.path === pair.path;
      // A live note without a pair is uploaded, so an edit outlives the deletion of its file.
      if (untouched && deletions !== 'keep') doomed.push(pair);
      else run.unpair(pair);
    }
    const isMass = doomed.length > MOST_WITHOUT_ASKING || doomed.length * 2 > total;
    if (isMass && !(deletions === 'confirm' && doomed.length <= pendingDeletions)) return;
    for (const pair of doomed.splice(0)) {
      await draft.remove(await draft.byId(pair.entryId));
      run.unpair(pair);
    }
  });
  return doomed;
};
