import { OTHERS_COUNTED_MAX } from '#core/limits.js';
import { readPage } from './paging.js';
import { inSlices } from './slices.js';
import { visibleTo } from './visibility/members.js';

/** Stores a notification, or brings the one with its member, kind and target to the top. */
export async function raiseNotification(db, notification) {
  const { id } = await db
    .insertInto('notifications')
    .values({ ...notification, seen: 0 })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'kind', 'targetId'])
        .doUpdateSet({ seen: 0, createdAt: notification.createdAt }),
    )
    .returning('id')
    .executeTakeFirst();
  return id;
}

export const saveAct = (db, act) =>
  db
    .insertInto('notificationActs')
    .values({ ...act, withdrawn: 0 })
    .onConflict((conflict) =>
      conflict
        .columns(['notificationId', 'actorId', 'detail'])
        .doUpdateSet({ withdrawn: 0, createdAt: act.createdAt }),
    )
    .execute();

const idsMatching = (db, match) =>
  db
    .selectFrom('notifications')
    .select('id')
    .where((eb) => eb.and(match));

/** Withdraws an act or brings it back. Says whether there was one. */
export async function setWithdrawn(db, { actorId, detail, ...match }, withdrawn) {
  const { numUpdatedRows } = await db
    .updateTable('notificationActs')
    .set({ withdrawn: Number(withdrawn) })
    .where('notificationId', 'in', idsMatching(db, match))
    .where((eb) => eb.and({ actorId, detail }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export const deleteActs = (db, userId, actorId) =>
  db
    .deleteFrom('notificationActs')
    .where('actorId', '=', actorId)
    .where('notificationId', 'in', idsMatching(db, { userId }))
    .execute();

const visibleActs = (db, viewerId) =>
  db
    .selectFrom('notificationActs as act')
    .innerJoin('users as actor', 'actor.id', 'act.actorId')
    .where('act.withdrawn', '=', 0)
    .where(visibleTo(viewerId, 'actor'));

const actsOfNotification = (db, viewerId) =>
  visibleActs(db, viewerId).whereRef('act.notificationId', '=', 'notifications.id');

/** Enough to reach the highest count shown, as a member has at most two acts on a notification. */
const ACTS_TALLIED = 2 * (OTHERS_COUNTED_MAX + 1);

/** Of each notification's newest acts: who was last, how many acted, and the one or two details. */
export async function tallyActs(db, viewerId, ids) {
  if (ids.length === 0) return [];
  const newest = actsOfNotification(db, viewerId).orderBy('act.createdAt', 'desc');
  const tallied = newest.select(['act.actorId', 'act.detail']).limit(ACTS_TALLIED).as('tallied');
  const over = (aggregate, name) => db.selectFrom(tallied).select(aggregate.as(name)).as(name);
  return db
    .selectFrom('notifications')
    .select([
      'notifications.id as notificationId',
      newest.select('act.actorId').limit(1).as('lastActorId'),
      over(db.fn.count('actorId').distinct(), 'actorCount'),
      over(db.fn.min('detail'), 'firstDetail'),
      over(db.fn.max('detail'), 'lastDetail'),
    ])
    .where('notifications.id', 'in', ids)
    .execute();
}

const shownTo = (db, viewerId) =>
  db
    .selectFrom('notifications')
    .where('notifications.userId', '=', viewerId)
    .where((eb) => eb.exists(actsOfNotification(db, viewerId).select('act.actorId')));

export const findNotification = (db, viewerId, id) =>
  shownTo(db, viewerId).selectAll().where('notifications.id', '=', id).executeTakeFirst();

export const pageNotifications = (db, viewerId, cursor) =>
  readPage(shownTo(db, viewerId).selectAll(), {
    cursor,
    by: ['notifications.createdAt', 'notifications.id'],
  });

export async function countUnseen(db, viewerId) {
  const { count } = await shownTo(db, viewerId)
    .select(db.fn.countAll().as('count'))
    .where('seen', '=', 0)
    .executeTakeFirst();
  return count;
}

const seeing = (db, userId) =>
  db
    .updateTable('notifications')
    .set({ seen: 1 })
    .where('userId', '=', userId)
    .where('seen', '=', 0);

export const markSeenUpTo = (db, userId, time, id) =>
  seeing(db, userId)
    .where('createdAt', '<=', time)
    .$if(Boolean(id), (query) => query.where('id', '=', id))
    .execute();

export const markTargetSeen = (db, userId, kind, targetId) =>
  seeing(db, userId).where('kind', '=', kind).where('targetId', '=', targetId).execute();

/** Deletes those from before `time`, and those whose actors were all blocked or purged. */
export function deleteStaleNotifications(db, time) {
  const acts = (eb) =>
    eb
      .selectFrom('notificationActs')
      .select('actorId')
      .whereRef('notificationId', '=', 'notifications.id');
  const stale = db
    .deleteFrom('notifications')
    .where((eb) => eb.or([eb('createdAt', '<', time), eb.not(eb.exists(acts(eb)))]));
  return inSlices(db, 'notifications', 'id', stale);
}
