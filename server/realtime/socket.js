import { randomInt } from 'node:crypto';
import { once } from 'node:events';

import Ajv from 'ajv';

import { senderOf } from './members.js';
import { Position } from './schemas.js';
import { malformed, readUpdate } from './state.js';
import { VaultError } from '../../core/errors.js';
import { LIVE } from '../../core/live.js';
import { integer, object, string } from '../schemas.js';

const CLOSE = { normal: 1000, policy: 1008, failure: 1011 };
const SILENCE_MS = 3 * LIVE.heartbeatMs;
const MESSAGES_PER_HEARTBEAT = 5000;
const BACKLOG_BYTES = 40 * 1024 * 1024;
/** After these refusals of an update, the socket is still good for reading and for smaller edits. */
const MILD = new Set(['forbidden', 'note_too_large']);

const kind = (type, { properties = {}, required = [] } = {}) => ({
  properties: { ...properties, type: { const: type } },
  required,
});
const isMessage = new Ajv({ discriminator: true, allowUnionTypes: true }).compile({
  type: 'object',
  required: ['type'],
  discriminator: { propertyName: 'type' },
  oneOf: [
    kind('join', object({}, Position)),
    kind('update', object({ update: string }, { id: integer })),
    kind('awareness', object({}, { cursor: { type: ['object', 'null'] } })),
    kind('leave'),
    kind('ping'),
  ],
});

const parse = (data) => {
  let message;
  try {
    message = JSON.parse(data);
  } catch {
    throw malformed('message');
  }
  if (!isMessage(message) || (message.type === 'awareness' && data.length > LIVE.cursorLength)) {
    throw malformed('message');
  }
  return message;
};

/** Speaks the live protocol on one socket, until it closes. Whatever goes wrong closes this socket alone. */
export const serveSocket = async (app, room, socket, request) => {
  const { docId } = request.query;
  const closed = once(socket, 'close').catch(() => {});
  const reply = (message) => member.send(JSON.stringify(message));
  const member = {
    ...senderOf(request, String(randomInt(2 ** 32))),
    send: (json) => (socket.bufferedAmount > BACKLOG_BYTES ? socket.terminate() : socket.send(json)),
    dismiss({ status, code, message }) {
      reply(status === 404 ? { type: 'removed' } : { type: 'error', code, message });
      socket.close(status === 404 ? CLOSE.normal : CLOSE.policy);
    },
  };
  const { clientId, user } = member;
  const announce = (message) => app.notices.publish('live-presence', { docId, message: { ...message, clientId } });
  let joining;
  let storing = Promise.resolve();
  let backlog = 0;
  let received = 0;
  let heardAt = Date.now();

  const handlers = {
    async join(device) {
      joining = room.join(member, device);
      await joining;
      announce({ type: 'join', user });
    },
    async update({ id, update }) {
      const stored = room.append(member, readUpdate(update));
      storing = stored;
      try {
        reply({ type: 'ack', id, ...(await stored) });
      } catch (error) {
        if (!MILD.has(error.code)) throw error;
        reply({ type: 'refused', id, code: error.code, message: error.message });
      }
    },
    awareness: ({ cursor = null }) => room.members.has(member) && announce({ type: 'awareness', user, cursor }),
    leave: () => socket.close(CLOSE.normal),
    ping: () => reply({ type: 'pong' }),
  };

  socket.on('message', async (data) => {
    if (socket.readyState !== socket.OPEN) return;
    heardAt = Date.now();
    backlog += data.length;
    try {
      if ((received += 1) > MESSAGES_PER_HEARTBEAT || backlog > BACKLOG_BYTES) {
        throw new VaultError(429, 'too_many_messages', 'Messages are arriving too fast.');
      }
      const message = parse(data);
      if ((message.type === 'join') === Boolean(joining)) {
        throw new VaultError(400, 'invalid_message', 'The first message, and no other, must be "join".');
      }
      await handlers[message.type](message);
    } catch (error) {
      if (error instanceof VaultError) return member.dismiss(error);
      app.log.error(error.stack);
      socket.close(CLOSE.failure);
    } finally {
      backlog -= data.length;
    }
  });

  socket.on('pong', () => (heardAt = Date.now()));
  const heartbeat = setInterval(() => {
    received = 0;
    if (Date.now() - heardAt > SILENCE_MS) socket.terminate();
    else socket.ping();
  }, LIVE.heartbeatMs).unref();

  await closed;
  clearInterval(heartbeat);
  await Promise.allSettled([joining, storing]);
  room.members.delete(member);
  if (member.role) announce({ type: 'leave' });
};
