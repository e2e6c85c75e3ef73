import { createListing, isLiveNote } from './listing.js';
import { entryOf, overlayOf } from './overlay.js';
import { createCatalog } from '../../core/catalog.js';

/** The id under which the documents that others share are opened, as if they were a vault. */
export const SHARED = 'shared';

const SHOWN = ['path', 'text', 'etag', 'deletedAt', 'isErased', 'cursor'];
const looksTheSame = (a, b) => a === b || (a && b && SHOWN.every((field) => a[field] === b[field]));

/** The shared documents in the shape of a listing. They come whole with the root, and their texts are live. */
const createSharedListing = () => {
  const rows = new Map();
  const listing = {
    rows,
    live: rows,
    uses: () => false,
    depth: 'none',
    follow: async (shared, depth) => () => {
      const before = new Map(rows);
      rows.clear();
      for (const { id, title, ...fields } of shared) {
        rows.set(id, { ...fields, id, kind: 'note', path: `${title.replaceAll('/', '-')}.md`, outline: { title } });
      }
      listing.depth = depth;
      const differs = (id) => JSON.stringify(before.get(id)) !== JSON.stringify(rows.get(id));
      return [...new Set([...before.keys(), ...rows.keys()])].filter(differs);
    },
  };
  return listing;
};

/** One vault as this device shows it: the server's rows with the unsent changes laid over them, and their catalog. */
export const createView = ({ store, emit }, vaultId) => {
  const listing = vaultId === SHARED ? createSharedListing() : createListing(store);
  const catalog = createCatalog();
  const uncatalogued = new Set();
  let overlay = new Map();
  let overlaid = [];
  let notesAdded = 0;
  let loading;

  const get = (id) => overlay.get(id) ?? listing.rows.get(id);

  const refresh = (changedRows) => {
    const changes = store.outbox.changes.filter((change) => change.vaultId === vaultId);
    const isSameQueue = changes.length === overlaid.length && changes.every((change, at) => change === overlaid[at]);
    if (changedRows.length === 0 && isSameQueue) return [];
    const before = overlay;
    [overlay, overlaid] = [overlayOf(listing.rows, changes), changes];
    const ids = new Set(changedRows);
    before.forEach((_, id) => overlay.has(id) || ids.add(id));
    notesAdded = 0;
    overlay.forEach((row, id) => {
      if (!looksTheSame(before.get(id), row)) ids.add(id);
      notesAdded += Number(isLiveNote(row)) - Number(isLiveNote(listing.rows.get(id)));
    });
    for (const id of ids) uncatalogued.add(id);
    return [...ids];
  };

  const follow = async (root, depth, parsed) => {
    const takeIn = await listing.follow(vaultId === SHARED ? root.shared : root.vaults[vaultId], depth, parsed);
    return () => {
      const deepens = listing.depth !== depth;
      const ids = refresh(takeIn());
      if (ids.length > 0 || deepens) view.announce(ids);
    };
  };

  const deepen = (depth) =>
    store.read(async () => {
      if (listing.depth !== 'all' && listing.depth !== depth) (await follow(store.root, depth))();
    });

  const view = {
    vaultId,
    listing,
    revision: 0,
    get,
    all: () => [...new Set([...listing.rows.keys(), ...overlay.keys()])].map(get),

    /** Brought up to date when it is read, so a vault that no screen shows costs no indexing. */
    get catalog() {
      for (const id of uncatalogued) {
        const row = get(id);
        if (row && !row.deletedAt) catalog.put(entryOf(row));
        else catalog.remove(id);
      }
      uncatalogued.clear();
      return catalog;
    },

    /** How many more documents there are here than on the server. */
    notesAdded: () => notesAdded,

    announce(ids) {
      view.revision += 1;
      emit({ type: 'entries', vaultId, ids });
    },

    /** Keeps up with a new root, as far as it has been loaded. */
    follow: (root, parsed) => (listing.depth === 'none' ? undefined : follow(root, listing.depth, parsed)),

    preview: () => deepen('preview'),
    load: () =>
      (loading ??= deepen('all').catch((error) => {
        loading = undefined;
        throw error;
      })),
  };
  return view;
};
