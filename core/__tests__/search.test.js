import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { countTerms, foldText, highlightsIn, parseQuery, snippetOf, termsOf } from '../index.js';
import { anyText, forAll, textFrom } from './support.js';
import { foldTraceably } from '../search/fold.js';

const WORDS = [
  'happy',
  'Nobility',
  'running',
  'relational',
  'dying',
  'Crème',
  'cre\u0300me',
  'Straße',
  'ﬁsh',
  'ＡＢＣ',
  '東京',
  'がっこう',
  'か\u3099き',
  'ｶﾞｷ',
  '한글',
  'น้ำ',
  'मौसम',
  'C++',
  '.NET',
  'to-do',
  "baker's",
  '3.14',
  '😀',
  '𠮷',
  '𝐀𝐁',
];
const prose = textFrom(
  [...WORDS.map((word) => ` ${word} `), 'filler ', 'x'.repeat(90), '😀😀😀', '\n\n', '**', '\r\n', '。', '\u00a0'],
  120,
);
const typed = textFrom(
  [...WORDS, ' ', ' ', '"', '“', 'tag:', 'path:', '#', '*', '-', '(', 'AND', '\\', '\0', '\ud83d'],
  8,
);

const marked = (body, input) => {
  const { snippet, highlights } = snippetOf(body, parseQuery(input));
  return highlights.map((range) => snippet.slice(...range));
};

test('forms of a word, accents, ligatures and width give the same terms', () => {
  assert.deepEqual(termsOf('Planning CRE\u0300ME Straße ﬁsh ＡＢ Word™'), termsOf('plans creme strasse fish ab word'));
});

test('a query has words, phrases and filters', () => {
  const { clauses, phrases, tags, paths, text } = parseQuery(
    'What is “soil pH” TAG:#Home/Beds path:"Crème notes" tag:',
  );
  assert.deepEqual(
    clauses.map(({ term }) => term),
    ['soil', 'ph'],
  );
  assert.deepEqual(
    [phrases.map((phrase) => phrase.text), tags, paths, text],
    [['soil ph'], ['home/beds'], ['creme notes'], 'What is “soil pH”'],
  );
});

test('a query may be 1,000 characters and no more', () => {
  assert.equal(parseQuery('a '.repeat(500)).clauses.length, 1);
  assert.throws(() => parseQuery('a'.repeat(1001)), { status: 400, message: /1000 characters/ });
});

test('a title counts twice, and a long note is counted whole', () => {
  const { frequencies, length } = countTerms({ title: 'Pears', body: `${'apple '.repeat(20_000)}pear` });
  assert.deepEqual([[...frequencies.keys()], frequencies.get('pear'), length], [['pear', 'appl'], 3, 20_002]);
});

test('a note gives at most 400,000 different terms', () => {
  const body = Array.from({ length: 360_000 }, (_, n) => n).join('-');
  assert.equal(countTerms({ title: '', body }).frequencies.size, 400_000);
});

test('a snippet and its passage lie where most of the words meet', () => {
  const paragraph = 'Lime lifts the **soil** out of its [acid](https://example.com) state.';
  const body = `---\nabout: acid soil\n---\nSoil.\n\n${'Other things. '.repeat(200)}\n\n${paragraph}\n\nAcid${' and more'.repeat(200)}`;
  const { snippet, passage } = snippetOf(body.replace('Acid', 'Next'), parseQuery('acid soil'));
  assert.equal(snippet, 'Lime lifts the soil out of its acid state.');
  assert.equal(body.slice(...passage), paragraph);
});

test('a match in frontmatter or in a link’s address is shown when there is no other', () => {
  assert.deepEqual(marked('---\nauthor: Basho\n---\nFrog', 'basho'), ['Basho']);
  assert.deepEqual(marked('[a pond](https://example.com/frog)', 'frog'), ['frog']);
  assert.equal(snippetOf('---\na: b\n---\n# Opening\nwords', parseQuery('title')).snippet, 'Opening · words');
});

test('frontmatter is not shown for a note whose title matches', () => {
  const body = '---\ntitle: Haiku\n---\nAn old pond';
  assert.equal(snippetOf(body, parseQuery('haiku'), { title: 'Haiku' }).snippet, 'An old pond');
  assert.deepEqual(highlightsIn('Crème haikus', parseQuery('creme hai')), [
    [0, 5],
    [6, 12],
  ]);
});

test('the first mention in prose is shown, before the opening heading, addresses and link definitions', () => {
  const body = [
    '# Graph',
    'See [the guide](https://example.com/graph) or <a href="graph.html">this</a>.',
    "[graph]: graph.md 'The graph'",
    'The [[graph-view|graph]] shows links.',
    'Graph, graph and graph again.',
  ].join('\n\n');
  assert.equal(snippetOf(body, parseQuery('graph')).snippet, 'The graph shows links.');
});

test('a passage is a list item, a table row, or a heading with the block beneath it', () => {
  const body =
    '## Tools\n\nKept dry.\n\n- rake\n- hoe | fork\n- spade\n\n| Crop | Sown |\n|---|---|\n| Leek<br/> | May |\n';
  const found = (input) => {
    const { passage, snippet } = snippetOf(body, parseQuery(input));
    return [body.slice(...passage), snippet];
  };
  assert.deepEqual(found('hoe'), ['- hoe | fork', 'hoe | fork']);
  assert.deepEqual(found('leek'), ['| Leek<br/> | May |', 'Leek · May']);
  assert.deepEqual(found('tools'), ['## Tools\n\nKept dry.', 'Tools · Kept dry.']);
});

test('a passage starts at a sentence or a line shortly before its match', () => {
  const lead = (body) => body.slice(snippetOf(body, parseQuery('leek')).passage[0], -'Leek'.length);
  assert.equal(lead(`${'Dig the bed over once more. '.repeat(40)}Leek`), 'Dig the bed over once more. '.repeat(14));
  assert.equal(lead(`${'dig\n'.repeat(40)}Leek`), 'dig\n'.repeat(5));
});

test('a phrase is marked whole, and a word is not marked inside another', () => {
  assert.deepEqual(marked('state of\nthe art, party', '"state of the art"'), ['state of the art']);
});

test('folding can be traced back to the original', () =>
  forAll(prose, (text) => {
    const { folded, originalOffset } = foldTraceably(text);
    assert.equal(folded, foldText(text));
    for (const { index } of folded.matchAll(/\n/g)) assert.equal(text[originalOffset(index)], '\n');
  }));

test('a word that a note holds is marked in its own spelling', () =>
  forAll(prose, fc.constantFrom(...WORDS), prose, (before, word, after) => {
    const marks = marked(`${before} ${word} ${after}`, `${word} `);
    return marks.some((mark) => foldText(mark).includes(foldText(word)));
  }));

test('any query on any note gives a snippet within its limits', () =>
  forAll(fc.oneof(prose, anyText), fc.oneof(typed, anyText), (body, input) => {
    const { snippet, highlights, passage } = snippetOf(body, parseQuery(input));
    assert.ok(snippet.length <= 160 && snippet.isWellFormed());
    assert.ok(passage[0] <= passage[1] && passage[1] <= Math.min(passage[0] + 1200, body.length));
    assert.ok(body.slice(...passage).isWellFormed());
    highlights.forEach(([start, end], index) => {
      assert.ok(start > (highlights[index - 1]?.[1] ?? -1) && start < end && end <= snippet.length);
      assert.ok(snippet.slice(start, end).isWellFormed());
    });
  }));

test('a term holds nothing that an index uses as a separator', () =>
  forAll(fc.oneof(typed, anyText), (text) =>
    termsOf(text).every((term) => /^[a-z\d=+#.\-\u0080-\u{10ffff}]+$/u.test(term) && term.isWellFormed()),
  ));
