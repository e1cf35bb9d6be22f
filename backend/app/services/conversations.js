import { toIso } from '#core/time.js';
import { orNotFound } from '../errors.js';
import { findSummary, pageSummaries } from '../models/conversations.js';
import { findMessages } from '../models/messages.js';
import { hiddenMember, loadMembers } from './members.js';
import { presentMessage } from './messages.js';
import { isReadOnly } from './visibility/conversations.js';

async function presentConversations(ctx, summaries) {
  const idsIn = (column) => summaries.flatMap((summary) => summary[column] ?? []);
  const members = await loadMembers(ctx, idsIn('otherId'));
  const lastMessages = await findMessages(ctx.db, idsIn('lastMessageId'));

  return summaries.map((summary) => {
    const { conversationId: id, otherId } = summary;
    const lastMessage = lastMessages.find(({ conversationId }) => conversationId === id);
    return {
      id,
      // Nothing is left of a purged member, not even their id.
      member: members.get(otherId) ?? hiddenMember(otherId ?? id, summary.otherName),
      memberHidden: !members.has(otherId),
      unreadCount: summary.unreadCount,
      readOnly: isReadOnly(summary),
      lastMessage: lastMessage ? presentMessage(ctx, lastMessage, summary) : null,
      activeAt: toIso(summary.activeAt),
    };
  });
}

export async function listConversations(ctx, cursor) {
  const page = await pageSummaries(ctx.db, ctx.viewer.id, cursor);
  return { ...page, items: await presentConversations(ctx, page.items) };
}

export async function getConversation(ctx, id) {
  const summary = orNotFound(await findSummary(ctx.db, ctx.viewer.id, id));
  const [conversation] = await presentConversations(ctx, [summary]);
  return conversation;
}
