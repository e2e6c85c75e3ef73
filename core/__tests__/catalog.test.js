import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createCatalog, stemOf } from '../index.js';
import { forAll, textFrom } from './support.js';

const note = (path, more) => ({
  id: path,
  kind: 'note',
  path,
  title: stemOf(path),
  tags: [],
  aliases: [],
  links: [],
  updatedAt: 0,
  ...more,
});
const other = (kind, path) => ({ id: path, kind, path });
const pathsOf = (entries) => entries.map(({ path }) => path);
const catalogOf = (...entries) => {
  const catalog = createCatalog();
  entries.forEach((entry) => catalog.put(entry));
  return catalog;
};

test('a link resolves by path, then file name, title and alias', () => {
  const entries = [
    note('Plan.md', { title: 'a' }),
    note('x/plan.md', { title: 'b' }),
    note('c.md', { title: 'PLAN' }),
    note('d.md', { aliases: ['plan'] }),
  ];
  const catalog = catalogOf(...entries);
  for (const { id } of entries) {
    assert.equal(catalog.resolve('plan', 'x/from.md').id, id);
    catalog.remove(id);
  }
  assert.equal(catalog.resolve('plan'), undefined);
});

test('a tie goes to the same folder, then the shortest path', () => {
  const catalog = catalogOf(note('long/er/Café.md'), note('b/Café.md'), note('a/Café.md'));
  assert.deepEqual(
    ['LONG/er/x.md', 'z/x.md'].map((from) => catalog.resolve('cafe\u0301', from).path),
    ['long/er/Café.md', 'a/Café.md'],
  );
  assert.deepEqual(
    ['a/Café.md', 'b/Café.md'].map((id) => catalog.linkTextFor(id, 'x.md')),
    ['Café', 'b/Café'],
  );
});

test('relative paths, path endings and attachments resolve, and folders do not', () => {
  const catalog = catalogOf(note('a/b/n.md'), other('file', 'a/p.png'), other('file', 'p.png'), other('folder', 'a'));
  const targets = ['b/n.md', './b/n', './p.png', '../p.png', '/p.png', 'p.png', 'z/n', 'a', 'p'];
  assert.deepEqual(
    targets.map((target) => catalog.resolve(target, 'a/x.md')?.path),
    ['a/b/n.md', 'a/b/n.md', 'a/p.png', 'p.png', 'p.png', 'p.png', undefined, undefined, undefined],
  );
});

test('backlinks follow notes as they come, change and go', () => {
  const catalog = catalogOf(note('b.md', { links: ['In/Out'] }), note('a.md', { links: ['a'] }));
  assert.deepEqual(catalog.backlinks('a.md'), []);
  catalog.put(note('a.md', { title: 'in/out' }));
  assert.deepEqual(pathsOf(catalog.backlinks('a.md')), ['b.md']);
  catalog.put(note('b.md'));
  assert.deepEqual(catalog.backlinks('a.md'), []);
});

test('a nested tag counts for its parents, once per note', () => {
  const catalog = catalogOf(
    note('a.md', { tags: ['home/a', 'home/b'] }),
    note('b.md', { tags: ['home', 'homework'], updatedAt: 1 }),
  );
  assert.deepEqual(catalog.tags().slice(0, 2), [
    { tag: 'home', count: 2 },
    { tag: 'home/a', count: 1 },
  ]);
  assert.deepEqual(pathsOf(catalog.withTag('#Home')), ['b.md', 'a.md']);
});

test('a folder lists folders, notes and files in natural order, without clutter', () => {
  const catalog = catalogOf(
    note('Day 10.md'),
    note('day 2.md'),
    other('file', 'a.png'),
    other('file', '.DS_Store'),
    other('folder', 'Empty'),
    note('Deep/er/a.md'),
    note('deep/b.md'),
  );
  assert.deepEqual(pathsOf(catalog.children('')), ['Deep', 'Empty', 'day 2.md', 'Day 10.md', 'a.png']);
  assert.equal(catalog.children('')[0].noteCount, 2);
  assert.deepEqual(pathsOf(catalog.children('DEEP')), ['Deep/er', 'deep/b.md']);
});

test('a part of a name finds notes, the closest first', () => {
  const paths = [
    'Crème.md',
    'Crème brûlée.md',
    'Iced creme.md',
    'Increment.md',
    'creme/Other.md',
    'Car service memo e.md',
  ];
  const catalog = catalogOf(
    ...[...paths].reverse().map((path) => note(path)),
    note('Unrelated.md', { aliases: ['Pudding'], updatedAt: 1 }),
  );
  assert.deepEqual(pathsOf(catalog.find('creme')), paths);
  assert.deepEqual(
    ['brulee cre', 'pud', ''].map((part) => catalog.find(part, 1)[0].path),
    ['Crème brûlée.md', 'Unrelated.md', 'Unrelated.md'],
  );
});

test('the best few for a name typed letter by letter are the first of a full ranking', () => {
  const name = textFrom(['a', 'b', 'é', ' ', '-'], 6);

  forAll(fc.array(name, { maxLength: 12, size: 'max' }), name, (titles, typed) => {
    const notes = titles.map((title, index) => note(`${index}.md`, { title }));
    const catalog = catalogOf(...notes);
    for (let end = 1; end <= typed.length; end += 1) {
      const part = typed.slice(0, end);
      const ranking = catalogOf(...notes).find(part, 99);
      assert.deepEqual(catalog.find(part, 2), ranking.slice(0, 2));
    }
  });
});

test('the graph reaches as many hops as asked, along links in either direction', () => {
  const catalog = catalogOf(
    note('a.md', { links: ['b', 'B.md', 'a', 'gone'] }),
    note('b.md'),
    note('c.md', { links: ['b'] }),
    note('d.md'),
  );
  assert.deepEqual(
    [1, 2].map((hops) => pathsOf(catalog.graph({ around: 'a.md', hops }).nodes)),
    [
      ['a.md', 'b.md'],
      ['a.md', 'b.md', 'c.md'],
    ],
  );
  assert.deepEqual(catalog.graph().edges, [
    { from: 'a.md', to: 'b.md' },
    { from: 'c.md', to: 'b.md' },
  ]);
});

test('after any changes it answers as a fresh catalog does, and backlinks mirror links', () => {
  const names = fc.subarray(['a', 'B', 'x/a', '../b', 'T', 'x/y/a.md']);
  const change = fc.record({
    path: fc.constantFrom('a.md', 'b.md', 'x/a.md', 'x/y/a.md', 'y/b.md'),
    title: fc.constantFrom('a', 't', 'u'),
    links: names,
    aliases: names,
    tags: fc.subarray(['p', 'p/q']),
    updatedAt: fc.nat(3),
    gone: fc.boolean(),
  });
  const answersOf = (catalog) => [
    catalog.tags(),
    catalog.children(''),
    catalog.children('x'),
    catalog.recent(2),
    catalog.find('t'),
    ['a.md', 'x/a.md', 'y/b.md'].map(catalog.backlinks),
  ];

  forAll(fc.array(change), (changes) => {
    const catalog = createCatalog();
    for (const { gone, ...fields } of changes) {
      answersOf(catalog);
      if (gone) catalog.remove(fields.path);
      else catalog.put(note(fields.path, fields));
    }
    assert.deepEqual(answersOf(catalog), answersOf(catalogOf(...catalog.entries())));
    for (const { id } of catalog.entries()) {
      const linking = catalog
        .graph()
        .edges.filter(({ to }) => to === id)
        .map(({ from }) => from);
      assert.deepEqual(pathsOf(catalog.backlinks(id)), linking.sort());
      assert.equal(catalog.resolve(catalog.linkTextFor(id, 'x/z.md'), 'x/z.md').id, id);
    }
  });
});
