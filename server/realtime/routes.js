import { publicRole, senderOf } from './members.js';
import { LiveState, Position } from './schemas.js';
import { serveSocket } from './socket.js';
import { readUpdate } from './state.js';
import { checksumOf, LIVE } from '../../core/live.js';
import { fileContent } from '../documents/content.js';
import { object, params, string } from '../schemas.js';

const REQUEST_BYTES = 2 * LIVE.mergedBytes;

export default async (app) => {
  app.get(
    '/realtime',
    { websocket: true, config: { access: 'document:view' }, schema: { hide: true, querystring: params('docId') } },
    (socket, request) => app.rooms.use(request.query.docId, (room) => serveSocket(app, room, socket, request)),
  );

  app.post('/documents/:id/live', {
    bodyLimit: REQUEST_BYTES,
    config: { access: 'document:view' },
    schema: {
      operationId: 'exchangeUpdates',
      summary: 'Send a shared document’s queued Yjs update, if any, and get the updates that the device lacks.',
      params: params('id'),
      body: { ...object({}, { ...Position, update: string }), dependencies: { update: ['seq', 'branch'] } },
      response: { 200: LiveState },
    },
    handler: (request) =>
      app.rooms.use(request.params.id, async (room) => {
        const { body, access } = request;
        if (body.update && (await room.knows(body))) {
          await room.append(senderOf(request, 'queue'), readUpdate(body.update));
          await app.writer.settle(access.vaultId);
        }
        const { text, ...state } = await room.exchange(body);
        const { etag } = fileContent(Buffer.from(text));
        return { ...state, etag, checksum: checksumOf(text), role: publicRole(access.role) };
      }),
  });
};
