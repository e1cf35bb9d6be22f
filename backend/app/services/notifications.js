import { OTHERS_COUNTED_MAX } from '#core/limits.js';
import { TOPIC_OF_KIND } from '#core/schemas/notifications.js';
import { toIso } from '#core/time.js';
import { orNotFound } from '../errors.js';
import { saveDevice } from '../models/devices.js';
import {
  deleteActs,
  findNotification,
  markSeenUpTo,
  pageNotifications,
  raiseNotification,
  saveAct,
  setWithdrawn,
  tallyActs,
} from '../models/notifications.js';
import { findVisibleUsers } from '../models/users.js';
import { areConnected } from '../models/visibility/members.js';
import { newId } from '../secrets.js';
import { pushLive } from './live.js';
import { loadMembers } from './members.js';

const DEVICES_PER_MEMBER = 20;

const actOf = ({ userId, kind, actorId, target, detail = '' }) => ({
  userId,
  kind,
  targetId: target.id,
  actorId,
  detail,
});

const announceChange = (ctx, userIds) => pushLive(ctx, userIds, 'notification:changed');

/**
 * Tells a member what `actorId` did, unless they turned that off. Acts of one kind on one target
 * share a notification. `detail` is a reaction's kind or a game's mode.
 */
export async function notify(ctx, news) {
  const { db, now } = ctx;
  const { userId, kind, actorId, target, detail = '' } = news;
  if (userId === actorId) return;
  const [recipient] = await findVisibleUsers(db, actorId, [userId]);
  if (!recipient || recipient.notify[TOPIC_OF_KIND[kind]] === false) return;
  if (ctx.viewer.held && !(await areConnected(db, actorId, userId))) return;
  // Tapping a heart on and off must not ring each time.
  if (kind === 'reaction' && (await setWithdrawn(db, actOf(news), false))) {
    return announceChange(ctx, [userId]);
  }

  const id = await raiseNotification(db, {
    id: newId(),
    userId,
    kind,
    targetType: target.type,
    targetId: target.id,
    postId: target.postId,
    createdAt: now,
  });
  await saveAct(db, { notificationId: id, actorId, detail, createdAt: now });
  pushLive(ctx, [userId], 'notification:new', { id, kind, target });
}

/** Takes back what `notify` was told, as when a reaction is removed. */
export async function withdrawNotification(ctx, news) {
  if (await setWithdrawn(ctx.db, actOf(news), true)) announceChange(ctx, [news.userId]);
}

export async function clearNotificationsBetween(ctx, otherId) {
  await deleteActs(ctx.db, ctx.viewer.id, otherId);
  await deleteActs(ctx.db, otherId, ctx.viewer.id);
  announceChange(ctx, [ctx.viewer.id]);
}

async function presentNotifications(ctx, rows) {
  const ids = rows.map(({ id }) => id);
  const tallies = await tallyActs(ctx.db, ctx.viewer.id, ids);
  const actors = await loadMembers(
    ctx,
    tallies.map(({ lastActorId }) => lastActorId),
  );

  return rows.flatMap((row) => {
    const tally = tallies.find(({ notificationId }) => notificationId === row.id);
    const actor = actors.get(tally?.lastActorId);
    if (!actor) return [];
    return {
      id: row.id,
      kind: row.kind,
      target: { type: row.targetType, id: row.targetId, postId: row.postId ?? undefined },
      actor,
      othersCount: Math.min(tally.actorCount - 1, OTHERS_COUNTED_MAX),
      details: [...new Set([tally.firstDetail, tally.lastDetail])].filter(Boolean),
      seen: Boolean(row.seen),
      createdAt: toIso(row.createdAt),
    };
  });
}

export async function listNotifications(ctx, cursor) {
  const page = await pageNotifications(ctx.db, ctx.viewer.id, cursor);
  return { ...page, items: await presentNotifications(ctx, page.items) };
}

export async function getNotification(ctx, id) {
  const row = orNotFound(await findNotification(ctx.db, ctx.viewer.id, id));
  const [notification] = await presentNotifications(ctx, [row]);
  return orNotFound(notification);
}

/** `upTo` is the time of the newest one shown, so that one arriving meanwhile stays unseen. */
export async function markNotificationsSeen(ctx, { upTo, id }) {
  await markSeenUpTo(ctx.db, ctx.viewer.id, Date.parse(upTo), id);
  announceChange(ctx, [ctx.viewer.id]);
}

export async function registerDevice({ db, viewer, now }, device) {
  await saveDevice(db, { ...device, userId: viewer.id, createdAt: now }, DEVICES_PER_MEMBER);
}

/** Has the viewer's own open apps raise a notification, which is not stored. */
export function triggerTestNotification(ctx, target) {
  pushLive(ctx, [ctx.viewer.id], 'notification:test', { target });
}
