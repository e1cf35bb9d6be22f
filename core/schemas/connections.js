import * as z from 'zod';
import { id, pageQuery, time } from './common.js';
import { member } from './users.js';

export const connectionRequest = z.object({ userId: id });

export const connectionState = z.object({
  id,
  state: z.enum(['pending', 'accepted', 'declined', 'removed']),
});

export const connectionsQuery = pageQuery.extend({
  state: z.enum(['pending', 'accepted']).optional(),
  direction: z.enum(['incoming', 'outgoing']).optional(),
});

export const connection = connectionState.extend({
  direction: z.enum(['incoming', 'outgoing']),
  member,
  conversationId: id.nullable(),
  createdAt: time,
});
