import { pipeline } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import { unreachable } from '../sdk/client.js';

const asResponse = (answer) => ({
  status: answer.statusCode,
  ok: answer.statusCode < 300,
  headers: { get: (name) => answer.headers[name] },
  body: answer,
  text: () => text(answer),
  arrayBuffer: () => buffer(answer),
});

/**
 * As much of `fetch` as the SDK uses. Loading Node's own takes longer than all the rest of a command. This one also
 * streams an upload, says why a server cannot be reached, and follows no redirect, which could carry a password away.
 */
export const request = async (address, { body, ...options }) => {
  const { protocol, origin } = new URL(address);
  const transport = await import(protocol === 'https:' ? 'node:https' : 'node:http');
  return new Promise((resolve, reject) => {
    const sending = transport.request(address, options, (answer) => {
      // No one reads an empty answer, and an unread one keeps the process alive until the server hangs up.
      if (answer.statusCode === 204) answer.resume();
      resolve(asResponse(answer));
    });
    sending.on('error', (error) =>
      reject(
        options.signal.aborted ? error : unreachable(`${origin} cannot be reached: ${error.message || error.code}`),
      ),
    );
    if (body?.[Symbol.asyncIterator]) return pipeline(body, sending, () => {});
    // Node states no length by itself for a DELETE.
    if (body) sending.setHeader('content-length', Buffer.byteLength(body));
    return sending.end(body);
  });
};
