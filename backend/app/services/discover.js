import * as z from 'zod';
import { PAGE_SIZE, TOP_PATTERNS } from '#core/limits.js';
import { id } from '#core/schemas/common.js';
import { score } from '#core/schemas/users.js';
import { findSettledIds } from '../models/discover.js';
import { decodeCursor, encodeCursor } from '../models/paging.js';
import { findVisibleUsers } from '../models/users.js';
import { presentMember, shownPatterns } from './members.js';

/** A cursor holds only what the last card already showed: its score and its id. */
const cursorOf = (last) => encodeCursor([last.compatibility, last.id]);

const cursorContent = z
  .tuple([score.nullable(), id])
  .transform(([compatibility, id]) => ({ compatibility, id }));

const presentCard = (ctx, user) => ({
  ...presentMember(ctx, user),
  intent: user.intent,
  bio: user.bio,
  topPatternIds: shownPatterns(user)
    .slice(0, TOP_PATTERNS)
    .map((pattern) => pattern.id),
});

/** The database has the last word on who is visible, and anyone it drops is made up for. */
async function findMatches({ db, viewer, now, ranking }, count, after) {
  await ranking.catchUp();
  const leftOutIds = await findSettledIds(db, viewer.id, now);
  const matches = [];
  while (matches.length < count) {
    const limit = count - matches.length;
    const ranked = await ranking.rank({ viewer, now, limit, after, leftOutIds });
    const ids = ranked.map((match) => match.id);
    const users = await findVisibleUsers(db, viewer.id, ids);
    for (const match of ranked) {
      const user = users.find((candidate) => candidate.id === match.id);
      if (user) matches.push({ ...match, user });
    }
    if (ranked.length < limit) break;
    after = ranked.at(-1);
  }
  return matches;
}

export async function discover(ctx, cursor) {
  const after = cursor && decodeCursor(cursor, cursorContent);
  // An underage report keeps a member from strangers in both directions.
  const matches = ctx.viewer.held ? [] : await findMatches(ctx, PAGE_SIZE + 1, after);
  const page = matches.slice(0, PAGE_SIZE);
  return {
    items: page.map(({ user }) => presentCard(ctx, user)),
    nextCursor: matches.length > PAGE_SIZE ? cursorOf(page.at(-1)) : null,
  };
}
