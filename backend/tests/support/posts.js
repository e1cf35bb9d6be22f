import { changeUser } from '../../app/services/accounts.js';

export const share = (author, text = 'A thought', fields = {}) =>
  author.post('/posts', { text, audience: 'public', ...fields });

export const react = (member, post, kind = 'heart') =>
  member.put(`/posts/${post.id}/reactions/${kind}`);

export const unreact = (member, post, kind = 'heart') =>
  member.delete(`/posts/${post.id}/reactions/${kind}`);

export const comment = (member, post, text = 'A comment') =>
  member.post(`/posts/${post.id}/comments`, { text });

/** Suspends, holds or restores a member, as moderation does. */
export const changeStanding = (server, member, change) =>
  server.transact((ctx) => changeUser(ctx, member, change));
