import { conversation, message, messageInput, receipt } from '#core/schemas/chat.js';
import { idParams, pageOf, pageQuery } from '#core/schemas/common.js';
import { route } from '../http/route.js';
import { getConversation, listConversations } from '../services/conversations.js';
import { acknowledge, listMessages, sendMessage } from '../services/messages.js';

export default async function conversationRoutes(app) {
  route(
    app,
    'GET /conversations',
    { summary: 'List conversations, latest first', query: pageQuery, reply: pageOf(conversation) },
    (ctx, { query }) => listConversations(ctx, query.cursor),
  );

  route(
    app,
    'GET /conversations/:id',
    { summary: 'Read one conversation', params: idParams, reply: conversation },
    (ctx, { params }) => getConversation(ctx, params.id),
  );

  route(
    app,
    'GET /conversations/:id/messages',
    {
      summary: 'List messages, newest first',
      params: idParams,
      query: pageQuery,
      reply: pageOf(message),
    },
    (ctx, { params, query }) => listMessages(ctx, params.id, query.cursor),
  );

  route(
    app,
    'POST /conversations/:id/messages',
    {
      summary: 'Send a message without a socket',
      params: idParams,
      body: messageInput,
      reply: message,
    },
    async (ctx, { params, body }) =>
      (await sendMessage(ctx, { ...body, conversationId: params.id })).message,
  );

  route(
    app,
    'PUT /conversations/:id/read',
    { summary: 'Mark all up to a message as read', params: idParams, body: receipt },
    (ctx, { params, body }) => acknowledge(ctx, 'read', { ...body, conversationId: params.id }),
  );
}
