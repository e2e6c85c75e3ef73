import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A loopback HTTP server that lasts as long as the test `t`. It keeps its `requests` and answers by `answer`. */
export const startReceiver = async (t, answer = (_request, response) => response.end()) => {
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const received = { method, url, headers, body: await text(request) };
    receiver.requests.push(received);
    server.emit('received');
    receiver.answer(received, response);
  });
  await once(server.on('connection', () => (receiver.connections += 1)).listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const receiver = {
    ...{ answer, port, url: `http://127.0.0.1:${port}`, requests: [], connections: 0 },
    async until(count) {
      while (receiver.requests.length < count) await once(server, 'received');
    },
    close: () => server.close().closeAllConnections(),
  };
  t.after(receiver.close);
  return receiver;
};

export const withStatus = (status, headers) => (_request, response) => response.writeHead(status, headers).end();
