import { createFiles } from './files.js';
import { createNotes } from './notes.js';
import { createOrganising } from './organising.js';
import { entryOf, isInTrash } from './overlay.js';

/** A vault as screens use it. It starts loading at once: the first screen's rows, then the rest. */
export const openVault = (context, view) => {
  const notes = createNotes(context, view);
  // Reading the rest from storage gives the first screen its turn to draw.
  const load = () => view.preview().then(view.load);
  context.watchStorage(load()).catch(() => {});

  return {
    id: view.vaultId,
    get catalog() {
      return view.catalog;
    },
    get loaded() {
      return view.listing.depth === 'all';
    },
    get revision() {
      return view.revision;
    },
    load,
    get: (id) => view.catalog.get(id),
    entries: () => view.catalog.entries(),
    trash: () =>
      view
        .all()
        .filter(isInTrash)
        .sort((a, b) => (a.deletedAt < b.deletedAt ? 1 : -1))
        .map(entryOf),
    ...notes,
    ...createOrganising(context, view, notes),
    ...createFiles(context, view, notes),
  };
};
