import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { frontmatterRange, outlineNote, readFrontmatter, titleOf } from '../index.js';

const CASES = JSON.parse(readFileSync(new URL('./fixtures/markdown-cases.json', import.meta.url)));
const SAVED_AS = [
  (body) => body,
  (body) => body.replace(/\r?\n/g, '\r\n'),
  (body) => body.replace(/^\ufeff?/, '\ufeff'),
];

const withYaml = (yaml) => outlineNote(`---\n${yaml}\n---\n`);

describe('model-labelled cases, also with CRLF and a byte-order mark', () => {
  for (const { name, body, tags, links, frontmatter } of CASES) {
    test(name, () => {
      for (const text of SAVED_AS.map((save) => save(body))) {
        const outline = outlineNote(text);
        const state = frontmatterRange(text) ? ['valid', 'invalid'][Number(outline.frontmatterInvalid)] : 'none';
        assert.deepEqual([outline.tags.sort(), outline.links, state], [[...tags].sort(), links, frontmatter]);
      }
    });
  }
});

test('a tag counts in emphasis, quotes, lists, tables and %% comments', () => {
  const body = '**#a** _#b_ ==#c==\n\n>#d\n\n- [ ] #e/f/\n\n|#g|\n|-|\n\n%% #h %%\n\n<details>\n#i\n</details>';
  assert.deepEqual(outlineNote(body).tags, ['a', 'b', 'c', 'd', 'e/f', 'g', 'h', 'i']);
});

test('addresses, link text, HTML and indented code hold no tags or links', () => {
  const bodies = [
    'https://example.com/a_#b <https://example.com/#c>',
    '[see #a](#b) ![alt #c](x.png "title #d")',
    '[ref]: #anchor',
    '[[#Heading|see #a]]',
    'Text\n\n    #code [[Code]]',
    '<!-- #a [[A]] -->\n\n<!--\n\n#b\n-->',
    '<style>\n\n#id { color: #fff }\n</style>',
    '\\[[A]] [[]] [[ ]] [[A\nB]] [[1, 2], [3, 4]] [[1]](https://example.com)',
    '#️⃣ # #- ## #/',
  ];
  for (const body of bodies) assert.deepEqual([body, outlineNote(body).tags, outlineNote(body).links], [body, [], []]);
});

test('links are distinct whatever their case, and count in footnotes', () => {
  assert.deepEqual(outlineNote('[[ Café ]] [[CAFE\u0301#x]] [[[Inner]]]\n\n[^1]: [[Source]]').links, [
    'Café',
    'Inner',
    'Source',
  ]);
});

test('frontmatter tags and aliases may be a list or one text', () => {
  assert.deepEqual(withYaml('tags: a, B c').tags, ['a', 'b c']);
  assert.deepEqual(withYaml('tags: "#a #b"').tags, ['a', 'b']);
  assert.deepEqual(withYaml('tags: [2031, { a: b }, [c]]').tags, ['2031']);
  assert.deepEqual(withYaml('aliases: [One, 2, null, One]').aliases, ['One', '2']);
  assert.deepEqual(withYaml('alias: One, Two').aliases, ['One', 'Two']);
});

test('the title is the frontmatter’s when that is text, and else the file name', () => {
  const titles = ['title: " Two\\n\\0lines "', 'title: 1984', 'title: [a]', 'title: ""'].map((yaml) =>
    titleOf('a/Name.md', withYaml(yaml)),
  );
  assert.deepEqual(titles, ['Two lines', 'Name', 'Name', 'Name']);
});

test('properties are plain JSON, with dates as they were written', () => {
  const { frontmatter } = withYaml('day: 2031-03-09\nbase: &b [1]\nsame: *b\nmade: {{date}}\n__proto__: { a: 1 }');
  assert.equal(
    JSON.stringify(frontmatter),
    '{"day":"2031-03-09","base":[1],"same":[1],"made":{"{date}":null},"__proto__":{"a":1}}',
  );
});

test('invalid frontmatter names the line', () => {
  assert.match(readFrontmatter('---\na: 1\na: 2\n---\n').error, /duplicated.* line 3/);
});

test('alias bombs, cycles, deep nesting and bare text are invalid frontmatter', () => {
  const bomb = Array.from({ length: 30 }, (_, n) => `a${n}: &a${n} [${n ? `*a${n - 1}, *a${n - 1}` : 'x'}]`).join('\n');
  for (const yaml of [bomb, 'a: &a [*a]', `a: ${'['.repeat(1e5)}${']'.repeat(1e5)}`, 'Only words']) {
    assert.equal(withYaml(yaml).frontmatterInvalid, true);
  }
});

test('an outline stays small, whatever the note holds', () => {
  const many = (count, piece) => Array.from({ length: count }, (_, n) => piece(n)).join('\n');
  const { tags, links } = outlineNote(many(30_000, (n) => `#t${n} [[n${n}]]`));
  assert.deepEqual([tags.length, tags.at(-1), links.length, links.at(-1)], [10_000, 't9999', 25_000, 'n24999']);
  assert.match(readFrontmatter(`---\n${many(30_000, (n) => `key${n}: a`)}\n---\n`).error, /longer than 250000/);
});

test('a tag after very awkward Markdown is still found', () => {
  for (const piece of ['> # a\nb\n', '![', '[[', '$a ', '<!-- a --> ', '|a', '` `` ']) {
    assert.deepEqual(outlineNote(`[[A]]\n\n${piece.repeat(50_000)} #end`).tags, ['end'], piece);
  }
});
