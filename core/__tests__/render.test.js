import assert from 'node:assert/strict';
import { test } from 'node:test';

import { anchorId, findAnchor, findEmbeds, findHeadings, renderNote, toggleTask } from '../index.js';
import { forAll, textFrom } from './support.js';

const ELEMENTS =
  /^\/?(?:a|blockquote|br|code|em|h[1-6]|hr|img|input|li|mark|ol|p|pre|s|span|strong|table|tbody|td|th|thead|tr|ul)$/;
const ATTRIBUTES =
  /^(?:alt|aria-label|checked|class|data-\w+|disabled|href|id|loading|rel|src|start|target|title|type|width)$/;
const vault = {
  resolveLink: (target) => (target === 'Known' ? '/notes/1' : undefined),
  resolveImage: (target) => `/files/${target}`,
};

test('Markdown is rendered with tables, code, highlights and callouts', () => {
  const html = renderNote('*a* ~~b~~ ==c==\n\n|d|\n|-:|\n|e|\n\n```js\n1 < 2\n```\n\n> [!Tip] Soon\n> Water');
  assert.match(html, /<em>a<\/em> <s>b<\/s> <mark>c<\/mark>/);
  assert.match(html, /<td class="align-right">e<\/td>/);
  assert.match(html, /<code class="language-js">1 &lt; 2\n/);
  assert.match(html, /<blockquote class="callout callout-tip">\n<p><strong>Soon<\/strong><br>\nWater/);
});

test('a link that leads nowhere is marked, and only its owner can tap it', () => {
  assert.equal(
    renderNote('[[Known|a]] [[Lost#Top]]', vault),
    '<p><a class="wikilink" href="/notes/1">a</a> <a class="wikilink unresolved">Lost › Top</a></p>\n',
  );
  assert.match(renderNote('[[Lost#Top]]', { interactive: true }), /href="#" data-target="Lost" data-anchor="Top"/);
});

test('images in the vault load, and remote ones wait for a tap', () => {
  const html = renderNote(
    '![[a.png|40]] ![b](../b%20c.png) ![d](https://example.com/d.png) <img src="//example.com/e">',
    vault,
  );
  assert.deepEqual(
    [...html.matchAll(/<img src="(.*?)"/g)].map(([, src]) => src),
    ['/files/a.png', '/files/../b c.png'],
  );
  assert.match(html, /width="40"/);
  assert.equal(html.match(/<a class="remote-image"/g).length, 2);
});

test('HTML keeps its words and loses its markup', () => {
  assert.equal(
    renderNote('<div onclick="x()">\n<b>Bold</b><br>List<String>\n</div>'),
    '<p>Bold<br>\nList&lt;String&gt;<br>\n</p>\n',
  );
  assert.match(renderNote('<script>alert(1)</script>'), /^<pre><code>&lt;script&gt;/);
});

test('frontmatter and comments are never shown', () => {
  const bodies = [
    '---\na: secret\n---\nshown',
    '\ufeff---\r\na: [secret\r\n---\r\nshown',
    'a %%secret\n\n# secret\n\nsecret%% shown',
    '%% https://example.com/secret%% shown',
    '%% ` secret %% shown `',
    '%%\n```\nsecret\n%%\nshown %% secret %%',
    '|a|\n|-|\n|%%secret%% shown|',
    'a <!-- secret\n\nsecret --> shown',
    '> <!--\n> secret\n> -->\n\nshown',
    '![%%secret%%](a.png) [shown %%secret%%](b)',
    '[[a|shown %%secret%%]]',
    'shown\n\n%% secret',
    'shown\n\n<!-- secret',
    '$a %%secret%% b$ shown',
    '<!--\nsecret\n--> shown %%secret%%',
  ];
  for (const body of bodies) {
    const html = renderNote(body, vault);
    assert.deepEqual([body, /secret/.test(html), /shown/.test(html)], [body, false, true]);
  }
});

test('comment marks in code, or alone in a sentence, are text', () => {
  assert.match(renderNote('`%%a%%` and 100%% sure\n\n```\n<!-- b -->\n```'), /%%a%%.*100%% sure[^]*&lt;!-- b --&gt;/);
});

test('only what a reader sees counts as embedded', () => {
  const body = '---\ncover: "![[a.png]]"\n---\n![[b.png]] ![[c.pdf]] ![](d.png) [[e.png]] `![[f.png]]` %%![[g.png]]%%';
  assert.deepEqual(findEmbeds(body), ['b.png', 'c.pdf', './d.png']);
});

test('ticking a task changes one character of the note', () => {
  const body =
    '---\na: b\n---\r\n%%\r\n- [ ] hidden\r\n%%\r\n```\r\n- [ ] code\r\n```\r\n> 1. [ ] one\r\n\r\n- [x] two';
  const offsets = [...renderNote(body, { interactive: true }).matchAll(/data-task="(\d+)"/g)].map(([, at]) =>
    Number(at),
  );
  assert.deepEqual(
    offsets.map((offset) => toggleTask(body, offset)),
    [body.replace('[ ] one', '[x] one'), body.replace('[x]', '[ ]')],
  );
  assert.equal(toggleTask(body, 0), body);
  assert.match(renderNote('- [x] a'), /checked disabled/);
});

test('an anchor finds its heading or block, however it is spelt', () => {
  const body = '# Top\n\n```\n# Code\n```\n## What’s *next*?\n\n- Item ^a1\n\n# Top';
  for (const anchor of ['what’s next', 'whats-next', "Top#What's next?"]) {
    assert.equal(findAnchor(body, anchor), body.indexOf('## What'));
    assert.ok(renderNote(body).includes(`<h2 id="${anchorId(anchor)}">`));
  }
  assert.deepEqual([findAnchor(body, '^a1'), findAnchor(body, 'Code')], [body.indexOf('- Item'), undefined]);
  assert.deepEqual(
    findHeadings(body).map(({ id }) => id),
    ['heading-top', 'heading-whatsnext', 'heading-top1'],
  );
});

test('a note with very much markup is shown as plain text, still without its comments', () => {
  const html = renderNote(`%%secret%%<b>\n${'- a\n'.repeat(200_000)}`);
  assert.ok(html.startsWith('<pre><code>&lt;b&gt;\n- a\n'));
});

test('no text yields an element, attribute or address that could run or load anything', () =>
  forAll(
    textFrom(
      [
        '<script>',
        '<img src=',
        '<a href="',
        '<svg/',
        ' onerror=x',
        '>',
        '<',
        '"',
        "'",
        '[a](',
        '![a](',
        ')',
        '[[',
        '![[',
        ']]',
        '|',
        '#',
        '.png',
        'javascript:x',
        'JaVa&#115;cript:x',
        'data:text/html,x',
        'https://example.com/',
        '//example.com',
        '\\',
        '```',
        '\n',
        ' ',
        '- [ ] ',
        '> [!a',
        ']',
        '$',
        '[r]: ',
        '[r]',
      ],
      12,
    ),
    (body) => {
      for (const [, name, attributes] of renderNote(body, { ...vault, interactive: true }).matchAll(
        /<([^\s>]*)([^>]*)>/g,
      )) {
        assert.match(name, ELEMENTS);
        for (const [, key, value] of attributes.matchAll(/([^\s=]+)(?:="([^"]*)")?/g)) {
          assert.match(key, ATTRIBUTES);
          if (key === 'href') assert.match(value, /^(?:#|https:|mailto:|\/\/)/);
          if (key === 'src') assert.match(value, /^\/files\//);
        }
      }
    },
  ));
