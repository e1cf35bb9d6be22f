import { readPage } from './paging.js';

const fromRow = (row) => row && { ...row, inGames: Boolean(row.inGames) };

const answersOf = (db, userId) => db.selectFrom('answers').selectAll().where('userId', '=', userId);

export const findAnswer = async (db, userId, questionId) =>
  fromRow(await answersOf(db, userId).where('questionId', '=', questionId).executeTakeFirst());

/** Oldest first. */
export const findAnswers = async (db, userId) =>
  (await answersOf(db, userId).orderBy('createdAt').orderBy('questionId').execute()).map(fromRow);

export const findAnswersOfUsers = (db, userIds) =>
  db.selectFrom('answers').selectAll().where('userId', 'in', userIds).execute();

export const pageSharedAnswers = (db, userId, cursor) =>
  readPage(answersOf(db, userId).where('visibility', '=', 'connections'), {
    cursor,
    by: ['createdAt', 'questionId'],
  });

export function upsertAnswer(db, answer) {
  const row = { ...answer, inGames: Number(answer.inGames) };
  return db
    .insertInto('answers')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'questionId']).doUpdateSet(row))
    .execute();
}

/** In the order skipped. */
export async function findSkippedQuestionIds(db, userId) {
  const query = db.selectFrom('skips').select('questionId').where('userId', '=', userId);
  return (await query.orderBy('createdAt').execute()).map((row) => row.questionId);
}

export const upsertSkip = (db, skip) =>
  db
    .insertInto('skips')
    .values(skip)
    .onConflict((conflict) => conflict.columns(['userId', 'questionId']).doUpdateSet(skip))
    .execute();
