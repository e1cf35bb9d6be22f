import { ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';

/* Sample members are left out: their answers are simulated. */

const ofRealMembers = (db, table) =>
  db.selectFrom(table).innerJoin('users', 'users.id', `${table}.userId`).where('sample', '=', 0);

export const findFormedProfiles = (db) =>
  db
    .selectFrom('users')
    .select(['packedProfile', 'answerCount'])
    .where('sample', '=', 0)
    .where('answerCount', '>=', ANSWERS_FOR_ARCHETYPE)
    .execute();

/** Rows of `{ questionId, optionId, scale, members }`. */
export const countAnswersByValue = (db) =>
  ofRealMembers(db, 'answers')
    .select(['questionId', 'optionId', 'scale', db.fn.countAll().as('members')])
    .groupBy(['questionId', 'optionId', 'scale'])
    .execute();

/** Rows of `{ questionId, members, answeredLater }`. */
export const countSkips = (db) =>
  ofRealMembers(db, 'skips')
    .leftJoin('answers', (join) =>
      join
        .onRef('answers.userId', '=', 'skips.userId')
        .onRef('answers.questionId', '=', 'skips.questionId'),
    )
    .select([
      'skips.questionId',
      db.fn.countAll().as('members'),
      db.fn.count('answers.userId').as('answeredLater'),
    ])
    .groupBy('skips.questionId')
    .execute();
