import { sql } from 'kysely';
import * as z from 'zod';
import { PAGE_SIZE } from '#core/limits.js';
import { id } from '#core/schemas/common.js';
import { badInput } from '../errors.js';

export const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

export function decodeCursor(cursor, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badInput('invalidCursor', 'The cursor is not one that this list gave out.');
  }
}

const numberThenId = z.tuple([z.int(), id]);

/**
 * One page of a query as `{ items, nextCursor }`, ordered by the columns `by`: a number, then an
 * id that breaks its ties. The query must select both under their own names.
 */
export async function readPage(query, { cursor, by, order = 'desc' }) {
  const [first, second] = by;
  if (cursor) {
    const key = sql`(${sql.ref(first)}, ${sql.ref(second)})`;
    const [number, tieBreaker] = decodeCursor(cursor, numberThenId);
    // PostgreSQL would take the number for the column's type, which may be too small for it.
    const last = sql`(cast(${number} as bigint), ${tieBreaker})`;
    query = query.where(key, order === 'desc' ? '<' : '>', last);
  }
  const rows = await query
    .orderBy(first, order)
    .orderBy(second, order)
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE);
  const keyOf = (row) => by.map((column) => row[column.split('.').at(-1)]);
  return { items, nextCursor: rows.length > PAGE_SIZE ? encodeCursor(keyOf(items.at(-1))) : null };
}
