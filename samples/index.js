import { SECOND } from '#core/time.js';
import { Refusal } from '../backend/app/errors.js';
import { importAll } from '../backend/app/importAll.js';
import { readSetting, writeSetting } from '../backend/app/models/settings.js';
import { contextOf } from '../backend/app/services/context.js';
import { createActor } from './actor.js';
import { between } from './chance.js';
import { gatherSamples } from './gather.js';
import { createSampleMembers } from './members.js';

/*
 * Each file of habits/ gives the sample members something to do, through the public API. It may
 * export:
 * - `setUp(cast)`, run once in a data folder's life;
 * - `onLive`, `{ [event]: (actor, data, cast) }`, for an event that a sample's socket would get;
 * - `onChange`, `{ [type]: (data, cast) }`, for an entry of the change log.
 * The cast is `{ actors, isSample(id), later(work) }`.
 */

const findSamples = (db) =>
  db.selectFrom('users').select('id').where('sample', '=', 1).orderBy('displayName').execute();

/** `later(work)` acts after a human pause, one thing at a time. */
function createPace(app) {
  const timers = new Set();
  let acting = Promise.resolve();
  let closed = false;

  function report(err) {
    // The other member may have blocked, cancelled or deleted in the meantime.
    const isExpected = closed || (err instanceof Refusal && err.status < 500);
    if (!isExpected) app.log.error({ err }, 'A sample failed');
  }

  function later(work) {
    if (closed) return;
    const act = () => {
      timers.delete(timer);
      acting = acting.then(work).catch(report);
    };
    const timer = setTimeout(act, between(Math.random, 1, 2.5) * SECOND);
    timers.add(timer);
  }

  async function close() {
    closed = true;
    timers.forEach(clearTimeout);
    await acting;
  }
  return { later, close };
}

async function setUpHabits(db, habits, cast) {
  for (const [name, habit] of Object.entries(habits)) {
    if (await readSetting(db, `samples:${name}`)) continue;
    await habit.setUp?.(cast);
    await writeSetting(db, `samples:${name}`, 'done');
  }
}

/** Fills an app, not yet started, with sample members who respond to real ones. */
export async function addSamples(app) {
  const { db, changeLog } = app.parts;
  if ((await findSamples(db)).length === 0) {
    console.log('Adding sample members.');
    await createSampleMembers(contextOf(app.parts));
  }
  const actors = new Map((await findSamples(db)).map((user) => [user.id, createActor(app, user)]));
  const { later, close } = createPace(app);
  const cast = { actors: [...actors.values()], isSample: (id) => actors.has(id), later };
  const habits = await importAll(new URL('./habits/', import.meta.url));
  app.addHook('preClose', close);
  await setUpHabits(db, habits, cast);

  function notice({ type, data }) {
    const listeners = type === 'live' ? data.userIds.filter(cast.isSample) : [];
    for (const { onLive, onChange } of Object.values(habits)) {
      if (onChange?.[type]) later(() => onChange[type](data, cast));
      if (!onLive?.[data.event]) continue;
      for (const id of listeners) later(() => onLive[data.event](actors.get(id), data.data, cast));
    }
  }

  const gather = () => gatherSamples(contextOf(app.parts), [...actors.keys()]);
  await changeLog.follow(async (changes) => {
    if (changes.some(({ type, data }) => type === 'member:changed' && !cast.isSample(data.id))) {
      await gather();
    }
    changes.forEach(notice);
  }, gather);
}
