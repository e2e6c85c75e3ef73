import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline/promises';

import { remark, usageError } from './output.js';
import { VaultError } from '../core/errors.js';
import { LIMITS, MIB } from '../core/limits.js';
import { decodeText } from '../core/text.js';

const BYTE_ORDER_MARK_BYTES = 2;
const LONGEST_INPUT = LIMITS.noteFileBytes + BYTE_ORDER_MARK_BYTES;

/** The text of a file, or of standard input when `file` is `-`. */
export const readText = async (file = '-') => {
  if (file === '-' && process.stdin.isTTY) remark('Type the text, then press Ctrl+D.');
  const chunks = [];
  let size = 0;
  for await (const chunk of file === '-' ? process.stdin : createReadStream(file)) {
    if ((size += chunk.length) > LONGEST_INPUT) {
      throw new VaultError(413, 'too_large', `A note can hold at most ${LIMITS.noteBytes / MIB} MiB.`);
    }
    chunks.push(chunk);
  }
  return decodeText(Buffer.concat(chunks));
};

/** Asks on the terminal. A `secret` is not shown as it is typed. */
export const prompt = async (question, { secret = false } = {}) => {
  const terminal = createInterface({
    input: process.stdin,
    output: secret ? undefined : process.stderr,
    terminal: true,
  });
  terminal.on('SIGINT', () => process.kill(process.pid, 'SIGINT'));
  if (secret) process.stderr.write(`${question}: `);
  try {
    return await terminal.question(`${question}: `);
  } finally {
    terminal.close();
    if (secret) process.stderr.write('\n');
  }
};

/** A password or a token: typed, or the first line of standard input. Never an argument, which others could see. */
export const readSecret = async (name) => {
  const secret = process.stdin.isTTY
    ? await prompt(name, { secret: true })
    : (await readText()).replace(/^\uFEFF/, '').split(/\r?\n/)[0];
  if (!secret) throw usageError(`No ${name.toLowerCase()} was given.`);
  return secret;
};
