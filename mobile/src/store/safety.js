import { decision, filedReport, moderationCase, suspension } from '#core/schemas/safety.js';
import { defineAction, definePagedList, defineWrite, removeItems } from './index';

/** `{ targetType, targetId, reason, note }` */
export const fileReport = defineWrite('report', {
  target: ({ targetId }) => `report:${targetId}`,
  request: (data) => ({ url: '/reports', data }),
  schema: filedReport,
  keepsText: true,
});

// What members reported is never saved on a moderator's device.
const moderationList = (name, path, item) =>
  definePagedList(name, { url: () => `/moderation/${path}`, item, saved: false });

export const casesList = moderationList('cases', 'reports', moderationCase);
export const decisionsList = moderationList('decisions', 'decisions', decision);
export const suspensionsList = moderationList('suspensions', 'suspensions', suspension);

export const useDecideCase = defineAction('decideCase', {
  request: (data) => ({ url: '/moderation/decisions', data }),
  changes: { cases: (list, { targetId }) => removeItems(list, (one) => one.targetId === targetId) },
  refreshes: ['decisions', 'suspensions', 'feed'],
});

export const useUnsuspend = defineAction('unsuspend', {
  request: ({ userId }) => ({ method: 'DELETE', url: `/moderation/suspensions/${userId}` }),
  changes: { suspensions: (list, { userId }) => removeItems(list, ({ id }) => id === userId) },
  refreshes: ['decisions'],
});
