import { VaultError } from '../core/errors.js';

export const EXIT = { failed: 1, usage: 2, denied: 3, notFound: 4, conflict: 5, unreachable: 6, partial: 7 };

const EXIT_BY_STATUS = {
  401: EXIT.denied,
  403: EXIT.denied,
  404: EXIT.notFound,
  409: EXIT.conflict,
  412: EXIT.conflict,
};
const EXIT_BY_CODE = {
  usage: EXIT.usage,
  wrong_setting: EXIT.usage,
  offline: EXIT.unreachable,
  timeout: EXIT.unreachable,
  ENOENT: EXIT.notFound,
};
const PROGRESS_MS = { terminal: 100, log: 2000 };
const CONTROLS = /[^\P{Cc}\t\n]/gu;
const CLEAR_LINE = '\r\x1b[K';

// A reader such as `head` may leave early, which is no failure.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

export const usageError = (message) => new VaultError(400, 'usage', message);

/** Text from a server, without the characters that would steer a terminal. */
export const plain = (text) => text.replace(CONTROLS, ' ');

export const countOf = (count, noun) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const megabytes = (bytes) => `${(bytes / 1e6).toFixed(1)} MB`;

/** Rows as lines, with the columns lined up. */
export const table = (rows) => {
  const widths = rows[0]?.map((_, column) => rows.reduce((most, row) => Math.max(most, `${row[column]}`.length), 0));
  return rows.map((row) =>
    row
      .map((cell, column) => `${cell}`.padEnd(widths[column]))
      .join('  ')
      .trimEnd(),
  );
};

/** Says something beside the result, on standard error. */
export const remark = (text) => process.stderr.write(`${process.stderr.isTTY ? CLEAR_LINE : ''}${plain(text)}\n`);

/** Runs `work(show)`, where `show(text)` tells how far it is: in place on a terminal, else a line now and then. */
export const withProgress = async (work) => {
  const { isTTY } = process.stderr;
  let shownAt = performance.now();
  const show = (text) => {
    if (performance.now() - shownAt < PROGRESS_MS[isTTY ? 'terminal' : 'log']) return;
    shownAt = performance.now();
    process.stderr.write(isTTY ? CLEAR_LINE + text : `${text}\n`);
  };
  try {
    return await work(show);
  } finally {
    if (isTTY) process.stderr.write(CLEAR_LINE);
  }
};

/**
 * Prints a command's outcome: its `result` as JSON, or else its `lines` or its `text`, which is written as it is.
 * @param {{ result: unknown, lines?: string[], text?: string, exitCode?: number }} [outcome]
 */
export const report = (outcome, { json }) => {
  if (!outcome) return;
  const { result, lines, text, exitCode = 0 } = outcome;
  process.stdout.write(
    json ? `${JSON.stringify(result)}\n` : (text ?? lines.map((line) => `${plain(line)}\n`).join('')),
  );
  process.exitCode = exitCode;
};

/** Prints a refusal or a system error as its message. Anything else is a fault in this program, and keeps its stack. */
export const reportFailure = (error, { json }) => {
  const { code = 'failed', message, status, details } = error;
  remark(json ? JSON.stringify({ ...details, code, message }) : `mdvault: ${error.code ? message : error.stack}`);
  process.exitCode = EXIT_BY_CODE[code] ?? EXIT_BY_STATUS[status] ?? EXIT.failed;
};
