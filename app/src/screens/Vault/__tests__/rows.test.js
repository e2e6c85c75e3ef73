import { createCatalog } from 'markdown-vault/core/catalog.js';

import { tagChips } from '../modules/tagChips';
import { treeRows } from '../modules/treeRows';

const catalogOf = (entries) => {
  const catalog = createCatalog();
  for (const [path, tags] of entries)
    catalog.put({ id: path, kind: path.endsWith('.md') ? 'note' : 'file', path, tags });

  return catalog;
};

test('the tree shows what is in unfolded folders, and hides other tools’ settings', () => {
  const catalog = catalogOf([
    ['Garden/Beds/One.md'],
    ['Garden/plan.png'],
    ['Tax/2026.md'],
    ['.obsidian/app.json'],
    ['.github/Help.md'],
  ]);

  expect(treeRows(catalog, new Set(['garden'])).map(({ depth, entry }) => [depth, entry.path])).toEqual([
    [0, '.github'],
    [0, 'Garden'],
    [1, 'Garden/Beds'],
    [1, 'Garden/plan.png'],
    [0, 'Tax'],
  ]);
});

describe('tag chips', () => {
  const tags = catalogOf([
    ['A.md', ['garden/veg']],
    ['B.md', ['garden/trees']],
    ['C.md', ['money']],
  ]).tags();
  const chipsFor = (chosen) => tagChips(tags, chosen).map(({ leadsTo, selected, tag }) => [tag, selected, leadsTo]);

  test('start with the outermost tags', () => {
    expect(chipsFor()).toEqual([
      ['garden', false, 'garden'],
      ['money', false, 'money'],
    ]);
  });

  test('keep the way back and the neighbours of a nested tag in view', () => {
    expect(chipsFor('garden/veg')).toEqual([
      ['garden', true, 'garden'],
      ['garden/trees', false, 'garden/trees'],
      ['garden/veg', true, 'garden'],
    ]);
  });
});
