import { setHead } from './store.js';
import { parseJson } from '../json.js';

const SHARD_ROWS = 64;
const PREVIEW_RECENT = 20;
const PREVIEW_TOP = 50;

/** Whether a row counts as one of the vault's documents. */
export const isLiveNote = (row) => row?.kind === 'note' && !row.deletedAt;

const previewOf = (rows) => {
  const newestFirst = (a, b) => (a.updatedAt < b.updatedAt ? 1 : -1);
  const recent = rows.filter(isLiveNote).sort(newestFirst).slice(0, PREVIEW_RECENT);
  const top = rows.filter(({ path, deletedAt }) => !deletedAt && !path.includes('/')).slice(0, PREVIEW_TOP);
  return [...new Set([...recent, ...top])];
};

/**
 * What the server has said of one vault, without the texts: a row for each note, folder and file. Rows are stored in
 * shards of a fixed size, so that a change costs the same in any vault, and the first screen's rows are kept apart.
 */
export const createListing = (store) => {
  const rows = new Map();
  const live = new Map();
  const uses = new Map();
  const shardOf = new Map();
  let shards = [];
  let tokens = [];
  let preview = { token: null, rows: [] };

  const readRows = async (wanted, parsed) => {
    const missing = wanted.filter((token) => !parsed.has(token));
    const read = await store.readBlobs(missing);
    const found = new Map(missing.map((token, at) => [token, parseJson(read[at], Array.isArray)]));
    if ([...found.values()].includes(undefined)) listing.isDamaged = true;
    return wanted.map((token) => parsed.get(token) ?? found.get(token) ?? []);
  };

  // Two rows share a text when one is a copy that was made from the other.
  const countUse = (row, step) => {
    if (!row?.text) return;
    const count = (uses.get(row.text) ?? 0) + step;
    if (count > 0) uses.set(row.text, count);
    else uses.delete(row.text);
  };

  const replace = (oldRows, newRows) => {
    const kept = new Set(newRows.map(({ id }) => id));
    const gone = oldRows.filter(({ id }) => !kept.has(id));
    const changed = newRows.filter((row) => rows.get(row.id) !== row);
    for (const { id } of [...gone, ...changed]) {
      countUse(rows.get(id), -1);
      live.delete(id);
    }
    for (const { id } of gone) rows.delete(id);
    for (const row of changed) {
      rows.set(row.id, row);
      countUse(row, 1);
      if (row.crdtEpoch && !row.deletedAt) live.set(row.id, row);
    }
    return [...gone, ...changed].map(({ id }) => id);
  };

  const listing = {
    rows,
    /** The rows of the notes that are edited live. */
    live,
    uses: (token) => uses.has(token),
    /** 'none', then 'preview' once the first screen's rows are in, then 'all'. */
    depth: 'none',
    /** Something stored could not be read, and has to be downloaded again. */
    isDamaged: false,

    /** Reads what `head` points at, and gives the step that takes it in and returns the ids of the changed rows. */
    async follow(head, depth, parsed = new Map()) {
      const wanted = depth === 'all' ? (head?.shards ?? []) : [];
      const stale = wanted.flatMap((token, at) => (token === tokens[at] ? [] : [at]));
      const token = head?.preview ?? null;
      const [previewRows] =
        token === preview.token || !token ? [token ? preview.rows : []] : await readRows([token], parsed);
      const fresh = await readRows(
        stale.map((at) => wanted[at]),
        parsed,
      );

      return () => {
        const shown = listing.depth === 'preview' ? preview.rows : [];
        const displaced = [...stale.flatMap((at) => shards[at] ?? []), ...shards.slice(wanted.length).flat()];
        for (const { id } of displaced) shardOf.delete(id);
        shards = shards.slice(0, wanted.length);
        for (const [nth, at] of stale.entries()) {
          shards[at] = fresh[nth];
          for (const { id } of fresh[nth]) shardOf.set(id, at);
        }
        tokens = wanted;
        preview = { token, rows: previewRows };
        listing.depth = depth;
        return replace([...shown, ...displaced], depth === 'all' ? fresh.flat() : previewRows);
      };
    },

    /** In a store update, with everything loaded: `changes` maps ids to their new rows, or to undefined for none. */
    write(next, vaultId, changes) {
      if (changes.size === 0) return;
      const head = next.root.vaults[vaultId];
      const touched = new Map();
      const open = (at) => {
        if (!touched.has(at)) touched.set(at, new Map(shards[at]?.map((row) => [row.id, row])));
        return touched.get(at);
      };

      let last = Math.max(shards.length - 1, 0);
      let { noteCount } = head;
      for (const [id, row] of changes) {
        noteCount += Number(isLiveNote(row)) - Number(isLiveNote(rows.get(id)));
        if (shardOf.has(id) && !row) open(shardOf.get(id)).delete(id);
        else if (shardOf.has(id)) open(shardOf.get(id)).set(id, row);
        else if (row && (touched.get(last)?.size ?? shards[last]?.length ?? 0) < SHARD_ROWS) open(last).set(id, row);
        else if (row) open((last += 1)).set(id, row);
      }

      const written = [...head.shards];
      for (const [at, shard] of touched) written[at] = next.put([...shard.values()]);
      const candidates = [
        ...preview.rows.filter(({ id }) => !changes.has(id)),
        ...[...changes.values()].filter(Boolean),
      ];
      const hasLive = head.hasLive || candidates.some(({ crdtEpoch }) => crdtEpoch);
      setHead(next, vaultId, { shards: written, noteCount, hasLive, preview: next.put(previewOf(candidates)) });
      next.afterwards(() => [...[...touched.keys()].map((at) => head.shards[at]), head.preview].filter(Boolean));
    },
  };
  return listing;
};
