// The TextDecoder on phones knows only UTF-8.
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

import { VaultError } from './errors.js';
import { LIMITS, MIB } from './limits.js';

const NON_ASCII = /[^\0-\x7f]/;
// With the `u` flag a pair is one character outside this range, so only a lone half matches.
const LONE_SURROGATE = /[\ud800-\udfff]/u;
// UTF-16 without its mark and UTF-32 decode without an error, into letters spaced out by NULs.
const SPACED_BY_NULS = /^\0{0,3}(?:[^\0]\0{1,3}){3}/;
const UTF16_BY_MARK = { 0xfffe: 'utf-16le', 0xfeff: 'utf-16be' };

const notText = (cause) => new VaultError(422, 'unsupported_encoding', `${cause} Save it as UTF-8 and try again.`);

/**
 * Turns a file into text. A UTF-8 byte-order mark is kept, so that the text encodes back to the same bytes.
 * @param {Uint8Array} bytes UTF-8, or UTF-16 with a byte-order mark
 * @returns {string}
 * @throws {VaultError} 422 for any other encoding
 */
export const decodeText = (bytes) => {
  const encoding = UTF16_BY_MARK[bytes[0] * 0x100 + bytes[1]] ?? 'utf-8';
  const decoder = new TextDecoder(encoding, { fatal: true, ignoreBOM: encoding === 'utf-8' });
  let text;
  try {
    text = decoder.decode(bytes);
  } catch {
    throw notText(`The file is not valid ${encoding.toUpperCase()}: it is in a legacy encoding, or is not text.`);
  }
  if (SPACED_BY_NULS.test(text)) throw notText('The file is UTF-32, or UTF-16 without a byte-order mark.');
  return text;
};

/** The size of `text` in UTF-8. */
export const byteLength = (text) => {
  let bytes = text.length;
  for (let index = text.search(NON_ASCII); index >= 0 && index < text.length; index += 1) {
    const unit = text.charCodeAt(index);
    // Each half of a surrogate pair stands for two of its four bytes.
    if (unit >= 0x80) bytes += unit < 0x800 || (unit >= 0xd800 && unit <= 0xdfff) ? 1 : 2;
  }
  return bytes;
};

/** Whether `text` holds half of a surrogate pair, which UTF-8 cannot store. */
export const hasLoneSurrogate = (text) => LONE_SURROGATE.test(text);

/** Whether cutting `text` at `index` would split a surrogate pair. */
export const splitsPair = (text, index) => index > 0 && text.codePointAt(index - 1) > 0xffff;

/**
 * Returns `text` if it can be stored as a note.
 * @throws {VaultError} 413 when it is too large, 422 when it is not well-formed Unicode
 */
export const checkNoteText = (text) => {
  const { noteBytes } = LIMITS;
  if (text.length > noteBytes || (text.length * 3 > noteBytes && byteLength(text) > noteBytes)) {
    throw new VaultError(413, 'note_too_large', `A note can hold at most ${noteBytes / MIB} MiB. Split it in two.`);
  }
  if (hasLoneSurrogate(text)) {
    throw new VaultError(422, 'invalid_text', 'The text holds half of a character (a lone surrogate).');
  }
  return text;
};
