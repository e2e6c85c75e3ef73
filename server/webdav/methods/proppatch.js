import { VaultError } from '../../../core/errors.js';
import { notFound } from '../../errors.js';
import { hrefsOf } from '../addresses.js';
import { readXmlBody } from '../body.js';
import { checkConditions, tokensOf } from '../conditions.js';
import {
  clientTime,
  keyOf,
  LIVE,
  MULTISTATUS_END,
  MULTISTATUS_START,
  propstat,
  readProperties,
  response,
  writeProperties,
} from '../properties.js';
import { childAt, DAV, elementsOf, textOf, writeXml, XML_TYPE } from '../xml.js';

const STORED_CHARACTERS = 16 * 1024;
const [DONE, FORBIDDEN, FAILED_DEPENDENCY, NO_ROOM] = [200, 403, 424, 507];

// How clients set a modification time: most as an HTTP date, ownCloud's and rclone in seconds.
const TIME_READERS = new Map([
  [keyOf({ uri: DAV, name: 'getlastmodified' }), Date.parse],
  [keyOf({ uri: 'urn:schemas-microsoft-com:', name: 'Win32LastModifiedTime' }), Date.parse],
  [keyOf({ uri: DAV, name: 'lastmodified' }), (seconds) => Number.parseFloat(seconds) * 1000],
]);

const readSteps = (root) => {
  const steps = elementsOf(root)
    .filter(({ uri, name }) => uri === DAV && ['set', 'remove'].includes(name))
    .flatMap((step) => elementsOf(childAt(step, 'prop')).map((property) => ({ property, sets: step.name === 'set' })));
  if (steps.length === 0) throw new VaultError(400, 'invalid_xml', 'A propertyupdate must set or remove a property.');
  return steps;
};

/** Applies all the steps or none, and gives each one's status. */
const patch = async (draft, entry, steps) => {
  const stored = await readProperties(draft.trx, entry.id);
  let updatedAt;
  const statuses = steps.map(({ property, sets }) => {
    const key = keyOf(property);
    const time = sets && clientTime(TIME_READERS.get(key)?.(textOf(property)));
    updatedAt = time || updatedAt;
    if (LIVE.has(key)) return time ? DONE : FORBIDDEN;
    if (sets) stored[key] = writeXml(property);
    else delete stored[key];
    return DONE;
  });
  if (statuses.includes(FORBIDDEN)) return statuses.map((status) => (status === DONE ? FAILED_DEPENDENCY : status));
  if (JSON.stringify(stored).length > STORED_CHARACTERS) return steps.map(() => NO_ROOM);
  await writeProperties(draft, entry, stored);
  if (updatedAt && entry.path) await draft.patch(entry, { updatedAt });
  return statuses;
};

export const proppatch = async (request, reply, path) => {
  const steps = readSteps(await readXmlBody(request, 'propertyupdate'));
  const answer = await request.server.davBatch(request, path, async (view) => {
    const entry = await view.find(path);
    if (!entry) throw notFound('file or folder');
    await checkConditions(request, path, view);
    view.locks.require(tokensOf(request), entry.pathKey);
    const statuses = await patch(view.draft, entry, steps);
    const propstats = steps.map(({ property: { uri, name } }, at) => propstat(statuses[at], writeXml({ uri, name })));
    return response(hrefsOf(request)(entry), propstats.join(''));
  });
  return reply
    .status(207)
    .type(XML_TYPE)
    .send(MULTISTATUS_START + answer + MULTISTATUS_END);
};
