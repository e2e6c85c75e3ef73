import { useMemo } from 'react';

import { WORDS } from '../../../modules';
import { treeRows } from '../modules/treeRows';

const RECENT_ON_PHONES = 4;
const RECENT_BESIDE_TREE = 30;
const MATCHES = 50;

const noteRows = (notes) => notes.map((entry) => ({ entry, key: `note ${entry.id}`, type: 'note' }));
const heading = (title, extra) => ({ key: `heading ${title}`, title, type: 'heading', ...extra });

/** The row marked `first` is the one that Enter opens. */
const matchRows = (catalog, query) => {
  const named = catalog.resolve(query);
  const [best, ...others] = noteRows(catalog.find(query, MATCHES));

  return [
    { first: !best, key: 'search', query, type: 'search' },
    ...(best ? [{ ...best, first: true }, ...others] : []),
    ...(named ? [] : [{ key: 'create', query, type: 'create' }]),
  ];
};

/** The Notes tab's rows: `notes` are the matches of a name or tag, or else the recent ones, and `tree` the folders. */
export const useRows = (view, { open, query, tag, wide }) => {
  // At launch the recent notes come first. Half a tree would show wrong counts, and shift under the thumb.
  const tree = useMemo(() => (view.loaded ? treeRows(view.catalog, open) : []), [open, view]);

  const notes = useMemo(() => {
    const { catalog } = view;
    if (query) return matchRows(catalog, query);
    if (tag) {
      const tagged = catalog.withTag(tag);

      return [heading(WORDS.notes.tagged(tag, tagged.length)), ...noteRows(tagged)];
    }
    const recent = catalog.recent(wide ? RECENT_BESIDE_TREE : RECENT_ON_PHONES);

    return recent.length > 0 ? [heading(WORDS.notes.recent), ...noteRows(recent)] : [];
  }, [query, tag, view, wide]);

  return useMemo(() => {
    const folders = [heading(WORDS.notes.all, { ofTree: true }), ...tree];
    const main = wide || query || tag ? notes : [...notes, ...folders];

    return { empty: tree.length + notes.length === 0, main, side: wide ? folders : undefined };
  }, [notes, query, tag, tree, wide]);
};
