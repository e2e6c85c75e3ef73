import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findLinks, foldName, lineAround, normalizeTag, outlineNote, renderNote, rewriteLinks } from '../index.js';
import { anyText, forAll, textFrom } from './support.js';

const markdown = textFrom([
  '[[A]]',
  '[[B#h\\|x]]',
  '![[c]]',
  '[[',
  ']]',
  '[',
  '](u)',
  '#t',
  '#Ü/v',
  '#',
  ' ',
  ' ',
  'w',
  '\n',
  '\n\n',
  '\r\n',
  '\r',
  '\t',
  '> ',
  '- ',
  '`',
  '```\n',
  '|',
  '|a|b|\n|-|-|\n',
  '\\',
  '*',
  '$',
  '%',
  '<',
  '😀',
  '\0',
]);
const renamed = (body, to) => rewriteLinks(body, ({ target }) => (target === 'Old' ? to : undefined));

test('a link has its parts and its place in the note', () => {
  const body = '\ufeff> one\r\n> ![[ Plan #Day two|the plan ]]';
  const [{ target, anchor, alias, embed, start, end }] = findLinks(body);
  assert.deepEqual([target, anchor, alias, embed], ['Plan', 'Day two', 'the plan', true]);
  assert.equal(body.slice(start, end), '![[ Plan #Day two|the plan ]]');
});

test('rewriting keeps anchors and aliases, and leaves code alone', () => {
  const note = (name) =>
    `\`[[Old]]\` [[${name}#H|a]] ![[${name}]] [[Older]]\r\n\r\n\`\`\`\r\n[[Old]]\r\n\`\`\`\r\n| \`[[Old]]\` | [[${name}\\|b]] |\n|-|-|`;
  assert.equal(renamed(note('Old'), 'A/$& new'), note('A/$& new'));
});

test('rewriting a property keeps the frontmatter valid, and leaves its comments alone', () => {
  const body = renamed(`---\na: '[[Old]]' # [[Old]]\nb:\n  - "[[Old|x]]"\n---\n`, `It's "new"`);
  assert.deepEqual(outlineNote(body).frontmatter, { a: `[[It's "new"]]`, b: [`[[It's "new"|x]]`] });
  assert.deepEqual(
    findLinks(body).map(({ target }) => target),
    [`It's "new"`, `It's "new"`],
  );
  assert.match(body, /# \[\[Old\]\]/);
});

test('a backlink shows its own line, shortened when long', () => {
  for (const [body, expected] of [
    ['a\n  - see [[B]] now\r\nc', /^- see \[\[B\]\] now$/],
    [`${'😀'.repeat(200)} [[B]]`, /^(😀){59} \[\[B\]\]$/],
  ]) {
    const { text, highlight } = lineAround(body, findLinks(body)[0]);
    assert.match(text, expected);
    assert.equal(text.slice(...highlight), '[[B]]');
  }
});

test('every link lies where it is said to, and the outline has the same ones', () =>
  forAll(
    markdown.filter((body) => !/\[\[[^\]]*\0/.test(body)),
    (body) => {
      const links = findLinks(body);
      for (const { start, end } of links) assert.match(body.slice(start, end), /^!?\[\[[^]+\]\]$/);
      const targets = new Set(links.map(({ target }) => foldName(target)).filter(Boolean));
      assert.deepEqual([...targets], outlineNote(body).links.map(foldName));
      assert.equal(
        rewriteLinks(body, ({ target }) => target),
        body,
      );
    },
  ));

test('a rename reaches every link to the note', () =>
  forAll(markdown, (body) => {
    const rewritten = rewriteLinks(body, ({ target }) => (target === 'A' ? 'Z' : undefined));
    assert.deepEqual(
      outlineNote(rewritten).links,
      outlineNote(body).links.map((link) => (link === 'A' ? 'Z' : link)),
    );
  }));

test('the preview shows the tags that are indexed', () =>
  forAll(
    markdown.filter((body) => !/%%|!\[/.test(body)),
    (body) => {
      const shown = [...renderNote(body, { interactive: true }).matchAll(/data-tag="(.*?)"/g)].map(([, tag]) => tag);
      assert.deepEqual([...new Set(shown)], outlineNote(body).tags);
    },
  ));

test('nothing in a code fence is a tag or a link', () =>
  forAll(markdown, (code) => {
    const { tags, links } = outlineNote(`~~~\n${code}\n~~~\n#after`);
    assert.deepEqual([tags, links], [['after'], []]);
  }));

test('any tag that is found is in its stored form', () =>
  forAll(anyText, (text) =>
    outlineNote(`#${text}`).tags.every((tag) => tag === normalizeTag(tag) && /^[^\s#]+$/.test(tag)),
  ));
