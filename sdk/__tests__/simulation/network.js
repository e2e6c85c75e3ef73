import { FEED_TYPE } from '../../../core/feed.js';
import { readBatch } from '../../../server/sync/batches.js';

export const SERVER_URL = 'http://localhost';

/** The changes that a request replays, with their texts. */
export const changesIn = ({ headers, payload }) => {
  if (headers['content-type'] !== FEED_TYPE) return [];
  const { changes, bodies } = readBatch(payload);
  return changes.map((change) => Object.assign(change, { body: bodies.get(change)?.toString() }));
};

const PORTAL = {
  statusCode: 200,
  rawPayload: Buffer.from('<html>Welcome to the airport</html>'),
  headers: { 'content-type': 'text/html' },
};

/** As much of a Response as the client reads. A real one, with its streams, would take a tenth of each run. */
const responseOf = ({ statusCode: status, rawPayload, headers }) => ({
  status,
  ok: status < 300,
  headers: { get: (name) => headers[name] ?? null },
  text: async () => rawPayload.toString(),
  arrayBuffer: async () => Uint8Array.from(rawPayload).buffer,
});

/**
 * A network on which nothing moves until the run says so. Each packet is a request or a reply on its way; `deliver`
 * takes it one step, and the others lose, repeat or damage it.
 */
export const createNetwork = ({ server, random, log }, watch) => {
  // In some runs even these small vaults take several pages.
  const paging = random.chance(0.3) ? `limit=${2 + random.below(3)}&` : '';
  const sockets = new Set();
  let packets = [];
  let unsubscribe;

  const take = (packet) => (packets = packets.filter((each) => each !== packet));
  const nobody = { resolve() {}, reject() {} };
  const describe = ({ device, request, reply }) =>
    `${reply ? `reply ${reply.statusCode} to` : 'request'} ${request.method} ${request.url
      .split(/[/?]/)
      .filter((part) => /^[a-z]+$/.test(part))
      .join('/')} of ${device.name}`;

  const drop = (packet) => {
    take(packet);
    packet.caller.reject(new TypeError('fetch failed'));
  };

  const network = {
    get packets() {
      return packets;
    },
    sockets,

    /** The `fetch` and `WebSocket` of one life of a device. */
    connect: (device, life) => ({
      fetch: (address, { method, headers, body, signal }) =>
        new Promise((resolve, reject) => {
          if (life.isOver || !device.isOnline || signal.aborted) throw new TypeError('fetch failed');
          signal.addEventListener('abort', () => reject(signal.reason));
          const request = {
            method,
            url: address.slice(SERVER_URL.length).replace('/changes?', `/changes?${paging}`),
            headers,
            payload: body && Buffer.from(body),
          };
          packets.push({ device, life, request, caller: { resolve, reject } });
        }),
      WebSocket: class {
        constructor() {
          sockets.add(Object.assign(this, { device, life, waiting: [{}] }));
        }
        close() {
          sockets.delete(this);
        }
      },
    }),

    async deliver(packet) {
      log(`deliver ${describe(packet)}`);
      take(packet);
      if (packet.reply) return packet.caller.resolve(responseOf(packet.reply));
      const reply = await watch(packet, () => server.app.inject(packet.request));
      return packets.push({ ...packet, reply });
    },

    drop(packet) {
      log(`drop ${describe(packet)}`);
      drop(packet);
    },

    /** The caller gives up, or with `repeat` goes on waiting, and a request still arrives at some later time. */
    delay(packet, { repeat }) {
      log(`${repeat ? 'repeat' : 'time out'} ${describe(packet)}`);
      if (!repeat) drop(packet);
      if (!packet.reply) packets.push({ ...packet, caller: nobody, isStray: true });
    },

    /** A captive portal answers, or the reply is cut short. */
    garble(packet) {
      log(`garble ${describe(packet)}`);
      take(packet);
      const { reply } = packet;
      const half = reply?.rawPayload.subarray(0, reply.rawPayload.length - 20);
      packet.caller.resolve(responseOf(reply && reply.statusCode !== 204 ? { ...reply, rawPayload: half } : PORTAL));
    },

    /** A proxy finds a batch too large, so that the device sends its changes in several. */
    squeeze(packet) {
      if (packet.reply || changesIn(packet.request).length < 2) return;
      log(`refuse the size of ${describe(packet)}`);
      take(packet);
      packet.caller.resolve(responseOf({ statusCode: 413, rawPayload: Buffer.from('Too large'), headers: {} }));
    },

    /** Ends the connections that `isCut` chooses. Their requests may still arrive. */
    cut(isCut = () => true) {
      for (const packet of packets.filter(isCut)) {
        packet.caller.reject(new TypeError('fetch failed'));
        if (packet.reply) take(packet);
        else Object.assign(packet, { caller: nobody, isStray: true });
      }
      for (const socket of [...sockets].filter(isCut)) {
        sockets.delete(socket);
        if (!socket.life.isOver) socket.onclose?.();
      }
    },

    /** Passes the server's notices on as nudges. To be called again after a restart. */
    listen() {
      unsubscribe?.();
      unsubscribe = server.app.notices.subscribe('vault', ({ ownerId, vaultId, seq }) => {
        for (const socket of sockets) if (socket.device.user.id === ownerId) socket.waiting.push({ vaultId, seq });
      });
    },
    close: () => unsubscribe(),
  };
  network.listen();
  return network;
};
