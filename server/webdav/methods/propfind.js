import { Readable } from 'node:stream';
import { setImmediate as breathe } from 'node:timers/promises';

import { sql } from 'kysely';

import { VaultError } from '../../../core/errors.js';
import { LIMITS } from '../../../core/limits.js';
import { inChunks } from '../../database/chunks.js';
import { prepared } from '../../database/prepared.js';
import { notFound } from '../../errors.js';
import { hrefsOf } from '../addresses.js';
import { readXmlBody } from '../body.js';
import { readLocks } from '../locks.js';
import { keyOf, LIVE, MULTISTATUS_END, MULTISTATUS_START, propstat, readProperties, response } from '../properties.js';
import { entryReader, shownEntries, topOf } from '../view.js';
import { childAt, dav, elementsOf, writeXml, XML_TYPE } from '../xml.js';

const COLUMNS = ['kind', 'path', 'pathKey', 'etag', 'size', 'createdAt', 'updatedAt', 'properties'];
const AFTER_EVERY_KEY = '\u{10ffff}'.repeat(LIMITS.pathBytes);
const ENTRIES_PER_TURN = 500;

/** The Depth header, which must be one of `allowed`. */
export const depthOf = ({ headers: { depth = 'infinity' } }, allowed) => {
  if (allowed.includes(depth.toLowerCase())) return depth.toLowerCase();
  throw new VaultError(400, 'invalid_request', `Depth must be ${allowed.join(' or ')}.`);
};

const withProperties = (query) =>
  query.leftJoin('davProperties', 'davProperties.id', 'entries.id').clearSelect().select(COLUMNS);

const readEntry = entryReader(withProperties);

const readBetween = (narrow) =>
  prepared((db, vaultId, after, before, nameStart) =>
    narrow(
      withProperties(shownEntries(db, vaultId))
        .where('pathKey', '>', after)
        .where('pathKey', '<', before)
        .orderBy('pathKey'),
      nameStart,
    ),
  );
const READ_BELOW = {
  infinity: readBetween((query) => query),
  1: readBetween((query, nameStart) =>
    query.where(sql`substr(${sql.ref('pathKey')}, cast(${nameStart} as integer))`, 'not like', '%/%'),
  ),
};

const readListing = async ({ server: { db }, vault }, path, depth) => {
  const entry = path
    ? await readEntry(db, vault.id, path)
    : { ...topOf(vault), properties: JSON.stringify(await readProperties(db, vault.id)) };
  if (!entry) throw notFound('file or folder');
  if (entry.kind !== 'folder' || depth === '0') return [entry];
  // What a folder holds is one range of keys, as `0` is the character after `/`. SQL counts characters from 1.
  const [after, before] = path ? [`${entry.pathKey}/`, `${entry.pathKey}0`] : ['', AFTER_EVERY_KEY];
  return [entry].concat(await READ_BELOW[depth](db, vault.id, after, before, [...after].length + 1));
};

const nameOnly = (key) => {
  const [name] = key.split(' ', 1);
  return writeXml({ name, uri: key.slice(name.length + 1) });
};

/** Gives a function that writes the propstats that the request asks for, from an entry and its stored properties. */
const readQuestion = (root, context) => {
  const prop = childAt(root, 'prop');
  const namesOnly = childAt(root, 'propname');
  if (root && !prop && !namesOnly && !childAt(root, 'allprop')) {
    throw new VaultError(400, 'invalid_xml', 'A propfind holds prop, propname or allprop.');
  }
  const keys = prop ? [...new Set(elementsOf(prop).map(keyOf))] : [...LIVE.keys()];
  const asked = keys.map((key) => ({ key, live: LIVE.get(key), empty: nameOnly(key) }));

  return (entry, stored) => {
    let [found, missing] = ['', ''];
    for (const { key, live, empty } of asked) {
      const value = live ? live.valueOf(entry, context) : stored[key];
      if (value === undefined) missing += empty;
      else found += namesOnly ? empty : live ? dav(live.name, value) : value;
    }
    if (!prop)
      return propstat(200, found + (namesOnly ? Object.keys(stored).map(nameOnly) : Object.values(stored)).join(''));
    return (found || !missing ? propstat(200, found) : '') + (missing && propstat(404, missing));
  };
};

/** Every row is read before the answer starts, so a failure is an error status and never a short listing. */
export const propfind = async (request, reply, path) => {
  const { server: app, vault } = request;
  const depth = depthOf(request, ['0', '1', 'infinity']);
  const context = { vault, hrefOf: hrefsOf(request), now: app.timestamp() };
  const root = await readXmlBody(request, 'propfind');
  const answerFor = readQuestion(root, context);
  const asksForLocks = !childAt(root, 'prop') || childAt(root, 'prop', 'lockdiscovery');
  if (asksForLocks) context.locks = await readLocks(app.db, vault.id, context.now);
  const runs = inChunks(await readListing(request, path, depth), ENTRIES_PER_TURN);

  const write = (entries) =>
    entries
      .map((entry) => response(context.hrefOf(entry), answerFor(entry, JSON.parse(entry.properties ?? '{}'))))
      .join('');
  const stream = async function* () {
    yield MULTISTATUS_START;
    for (const run of runs) yield await breathe(write(run));
    yield MULTISTATUS_END;
  };
  const body =
    runs.length > 1
      ? Readable.from(stream(), { objectMode: false })
      : MULTISTATUS_START + write(runs[0]) + MULTISTATUS_END;
  return reply.status(207).type(XML_TYPE).send(body);
};
