import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import fc from 'fast-check';

import { lockInfo, mount, parseXml } from './client.js';
import { startServer } from '../../__tests__/harness.js';
import { parseIf } from '../conditions.js';
import { childAt, elementsOf, textOf, writeXml } from '../xml.js';

const server = await startServer();
after(() => server.close());
const dav = await mount(server);
await dav.put('a.md', 'text');

const update = (...steps) => `<D:propertyupdate xmlns:D="DAV:">${steps.join('')}</D:propertyupdate>`;
const set = (property) => `<D:set><D:prop>${property}</D:prop></D:set>`;
const find = (property) => `<D:propfind xmlns:D="DAV:"><D:prop>${property}</D:prop></D:propfind>`;
const ask = async (path, property) =>
  childAt(parseXml((await dav.send('PROPFIND', path, find(property), { depth: '0' })).bytes), 'response', 'propstat');

it('refuses entities and XML past its limits, naming the cause', async () => {
  for (const [body, status, cause] of [
    [`<!DOCTYPE a [<!ENTITY e "x">]>${find('&e;')}`, 400, /document type/],
    [find('<a>'.repeat(40) + '</a>'.repeat(40)), 400, /levels deep/],
    [find('<a/>'.repeat(600)), 400, /500 elements/],
    [find(`<a xmlns="${'x'.repeat(300)}"/>`), 400, /namespace/],
    [find(' '.repeat(70_000)), 413, /64 KiB/],
    [lockInfo(), 400, /propfind element/],
  ]) {
    const answer = await dav.send('PROPFIND', '', body);
    assert.equal(answer.status, status);
    assert.match(answer.body.message, cause);
  }
});

it('answers damaged XML with a refusal or a well-formed document', () => {
  const samples = [
    ['PROPFIND', find('<D:getetag/><x:a xmlns:x="urn:x"/>')],
    [
      'PROPPATCH',
      update(set('<a xmlns="urn:x" xml:lang="en">1<b c="2"/></a>'), '<D:remove><D:prop><z/></D:prop></D:remove>'),
    ],
    ['LOCK', lockInfo('shared')],
  ];
  const piece = fc.constantFrom(
    '',
    ' ',
    '<',
    '>',
    '&',
    '"',
    ':',
    '\0',
    '🌱',
    '&#0;',
    '&#13;',
    ']]>',
    '<![CDATA[<]]>',
    '<xml:a/>',
    '<__proto__/>',
    ' xmlns=""',
    '<?a?>',
  );
  const damage = fc.array(fc.tuple(fc.nat(30), fc.nat(1), fc.nat(1), piece), { minLength: 1, maxLength: 2 });
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...samples), damage, async ([method, sample], edits) => {
      // Damage between tags often leaves well-formed XML, which gets past the parser.
      const parts = sample.split(/(?=<)|(?=>)/);
      for (const [at, offset, cut, text] of edits) parts.splice(2 * at + offset, cut, text);
      const { status, bytes } = await dav.send(method, 'a.md', parts.join(''), { depth: '0' });
      assert.ok([200, 207, 400, 422, 423].includes(status), `${status} ${bytes}`);
      if (status < 300) assert.equal(parseXml(bytes).uri, 'DAV:');
    }),
    { seed: 3, numRuns: 200 },
  );
});

it('writes any text and attribute so that it reads back the same', () => {
  const text = fc.string({ unit: fc.constantFrom(...'<>&"\' \t\r\n]a;#🌱'), minLength: 1 });
  fc.assert(
    fc.property(text, text, (value, inner) => {
      const read = parseXml(
        writeXml({ uri: 'urn:a&b', name: 'a', attributes: [{ uri: 'urn:c', local: 'b', value }], children: [inner] }),
      );
      assert.deepEqual(
        [read.uri, read.attributes[0].uri, read.attributes[0].value, textOf(read)],
        ['urn:a&b', 'urn:c', value, inner],
      );
    }),
    { seed: 4 },
  );
});

it('sets properties all or not at all, and copies them with the file', async () => {
  await dav.put('b.md', '');
  const valueIn = async (path) => textOf(elementsOf(childAt(await ask(path, '<colour/>'), 'prop'))[0]);
  await dav.send('PROPPATCH', 'b.md', update(set('<colour>red</colour>')));
  for (const [other, status] of [
    ['<D:getetag>x</D:getetag>', /424.*403/],
    [`<big>${'x'.repeat(20_000)}</big>`, /507/],
  ]) {
    assert.match(
      String((await dav.send('PROPPATCH', 'b.md', update(set('<colour>blue</colour>'), set(other)))).bytes),
      status,
    );
  }
  await dav.copy('b.md', 'c.md');
  assert.deepEqual([await valueIn('b.md'), await valueIn('c.md')], ['red', 'red']);
});

it('reads any If header into lists, or refuses it', () => {
  assert.deepEqual(parseIf('</a> (<t> Not [W/"e"])'), [
    {
      address: '/a',
      conditions: [
        { not: false, token: 't', etag: undefined },
        { not: true, token: undefined, etag: 'W/"e"' },
      ],
    },
  ]);
  const header = fc.array(fc.constantFrom('(', ')', '<t>', '["e"]', 'Not', ' ', '<', '[', 'x', '(<t>)'), {
    maxLength: 8,
  });
  fc.assert(
    fc.property(header, (parts) => {
      try {
        return parseIf(parts.join('')).every(({ conditions }) => conditions.length > 0);
      } catch (error) {
        return error.status === 400;
      }
    }),
    { seed: 5, numRuns: 2000 },
  );
});
