import { answer } from './answers.js';
import { createQuota } from './quota.js';
import { appendToThread, clearThread, readThread } from './thread.js';
import { LIMITS } from '../../core/limits.js';
import { array, boolean, integer, noContent, object, params, string } from '../schemas.js';

const messageFields = {
  id: string,
  vaultId: string,
  role: { ...string, enum: ['user', 'assistant'] },
  kind: { ...string, enum: ['question', 'quoted', 'written', 'nothing_relevant', 'still_indexing', 'erased'] },
  content: string,
  sourceDocIds: array(string),
  sources: array(object({ docId: string, title: string, path: string, passage: array(integer) })),
  createdAt: string,
};
const ChatMessage = object(messageFields);
const Quota = object({ limit: integer, used: integer, remaining: integer, resetsAt: string });

export default async (app) => {
  const quota = createQuota(app);

  app.get('/vaults/:id/chat', {
    config: { access: 'vault' },
    schema: {
      operationId: 'getChat',
      params: params('id'),
      querystring: object({}, { before: string }),
      response: { 200: object({ messages: array(ChatMessage), more: boolean, quota: Quota }) },
    },
    handler: async ({ vault, user, query }) => ({
      ...(await readThread(app.db, vault.id, query.before)),
      quota: await quota.of(user),
    }),
  });

  app.post('/vaults/:id/chat', {
    config: { access: 'vault' },
    schema: {
      operationId: 'sendChatMessage',
      params: params('id'),
      body: object({ content: { ...string, maxLength: LIMITS.queryLength, pattern: '\\S' } }),
      response: { 200: object({ ...messageFields, question: ChatMessage, quota: Quota }) },
    },
    async handler({ vault, user, body: { content } }) {
      const refund = await quota.take(user);
      const [question, reply] = await answer(app, vault, content)
        .then((message) => appendToThread(app, vault.id, [{ kind: 'question', content }, message]))
        .catch(async (error) => {
          await refund();
          throw error;
        });
      return { ...reply, question, quota: await quota.of(user) };
    },
  });

  app.delete('/vaults/:id/chat', {
    config: { access: 'vault' },
    schema: { operationId: 'clearChat', params: params('id'), response: noContent },
    async handler({ vault }, reply) {
      await clearThread(app.db, vault.id);
      return reply.status(204).send();
    },
  });
};
