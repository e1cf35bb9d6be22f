import { setRole } from '../../app/services/safety/moderation.js';

export async function joinModerator(server, options) {
  const member = await server.join(options);
  await server.transact((ctx) => setRole(ctx, member.email, 'moderator'));
  return member;
}

export const report = (reporter, targetType, { id }, reason = 'spam', note) =>
  reporter.post('/reports', { targetType, targetId: id, reason, note });

export const decide = (moderator, targetType, { id }, action, note) =>
  moderator.post('/moderation/decisions', { targetType, targetId: id, action, note });

export const caseOn = async (moderator, { id }) =>
  (await moderator.all('/moderation/reports')).find(({ targetId }) => targetId === id);
