import { pathIn } from './addresses.js';
import { VaultError } from '../../core/errors.js';
import { foldName } from '../../core/paths.js';
import { matchesEtag } from '../documents/content.js';

const IF_PART = /\s*(?:([()]|not)|<([^<>]*)>|\[([^\]]*)\])/giy;
const MAX_IF_PARTS = 200;

const malformed = () => new VaultError(400, 'invalid_request', 'The If header is malformed or too long.');

export const preconditionFailed = (message) => new VaultError(412, 'precondition_failed', message);

/**
 * Parses an If header (RFC 4918, section 10.4). It holds when all the conditions of any one list do.
 * @returns {{ address?: string, conditions: { not: boolean, token?: string, etag?: string }[] }[]}
 */
export const parseIf = (header = '') => {
  const parts = [...header.matchAll(IF_PART)];
  if (parts.length > MAX_IF_PARTS || parts.map(([text]) => text).join('') !== header.trimEnd()) throw malformed();
  const lists = [];
  let [address, conditions, not] = [undefined, undefined, false];
  for (const [, mark, token, etag] of parts) {
    if (!conditions) {
      if (mark === '(') conditions = [];
      else if (token) address = token;
      else throw malformed();
    } else if (!mark) {
      conditions.push({ not, token, etag });
      not = false;
    } else if (mark.toLowerCase() === 'not' && !not) {
      not = true;
    } else if (mark === ')' && conditions.length > 0 && !not) {
      lists.push({ address, conditions });
      conditions = undefined;
    } else throw malformed();
  }
  if (conditions || (parts.length > 0 && lists.length === 0)) throw malformed();
  return lists;
};

/** The lock tokens that a request shows. */
export const tokensOf = ({ headers }) =>
  parseIf(headers.if).flatMap(({ conditions }) => conditions.flatMap(({ token }) => token ?? []));

/** Whether an If-Match or If-None-Match value names what is at a path. A folder has no etag. */
export const names = (header, entry) =>
  Boolean(entry) && (entry.etag ? matchesEtag(header, entry.etag) : header.trim() === '*');

/** Throws 412 unless a write's If-Match, If-None-Match and If headers hold. */
export const checkConditions = async ({ headers, vault }, path, { find, locks }) => {
  const entry = await find(path);
  if (headers['if-match'] !== undefined && !names(headers['if-match'], entry)) {
    throw new VaultError(412, 'stale_etag', 'The file has changed since it was read.');
  }
  if (headers['if-none-match'] && names(headers['if-none-match'], entry)) {
    throw preconditionFailed('There is already something at this address.');
  }

  const lists = parseIf(headers.if);
  for (const { address, conditions } of lists) {
    const subject = address ? pathIn(vault.id, address) : path;
    if (subject === undefined) continue;
    const found = await find(subject);
    const held = locks.on(foldName(subject));
    const holds = ({ not, token, etag }) =>
      not !== (etag === undefined ? held.some((lock) => lock.token === token) : names(etag, found));
    if (conditions.every(holds)) return;
  }
  if (lists.length > 0) throw preconditionFailed('The lock or etag in the If header is no longer current.');
};
