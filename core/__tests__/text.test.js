import assert from 'node:assert/strict';
import { test } from 'node:test';

import { byteLength, checkNoteText, decodeText, LIMITS } from '../index.js';
import { anyText, forAll } from './support.js';

const TEXT = 'Crème 東京 😀\r\n';

test('UTF-8 keeps its byte-order mark and line ends', () => {
  assert.equal(decodeText(Buffer.from(`\ufeff${TEXT}`)), `\ufeff${TEXT}`);
  assert.equal(decodeText(new Uint8Array()), '');
});

test('UTF-16 with a byte-order mark reads as the same text', () => {
  assert.equal(decodeText(Buffer.from(`\ufeff${TEXT}`, 'utf16le')), TEXT);
  assert.equal(decodeText(Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()), TEXT);
});

test('other encodings are refused with the cause', () => {
  assert.throws(() => decodeText(Buffer.from('Crème', 'latin1')), { status: 422, message: /legacy encoding/ });
  assert.throws(() => decodeText(Buffer.from('Plain', 'utf16le')), {
    status: 422,
    message: /without a byte-order mark/,
  });
  assert.throws(() => decodeText(Buffer.from(TEXT).subarray(0, 3)), { status: 422 });
});

test('a note may be 5 MiB in UTF-8 and no more', () => {
  const full = 'é'.repeat(LIMITS.noteBytes / 2);
  assert.equal(checkNoteText(full), full);
  assert.throws(() => checkNoteText(`${full}a`), { status: 413, message: /5 MiB/ });
});

test('half of a character is refused', () => assert.throws(() => checkNoteText('a\ud83d b'), { status: 422 }));

test('any text is measured and decoded as UTF-8 has it', () =>
  forAll(anyText, (text) => byteLength(text) === Buffer.byteLength(text) && decodeText(Buffer.from(text)) === text));
