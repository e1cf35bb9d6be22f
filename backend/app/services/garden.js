import { shownPostIdsBy } from '../models/posts.js';
import { readTotals } from '../models/postTotals.js';
import { findReceivedReactions } from '../models/reactions.js';
import { readCircle } from '../models/visibility/circle.js';
import { loadMembers } from './members.js';

const GARDEN_PLANTS = 15;
const GARDEN_PATTERNS = 5;
/** The garden's patterns are judged on this many of the latest reactions. */
const PATTERN_SAMPLE = 500;

/** The totals of the viewer's posts, without what the viewer sent to them. */
async function totalsFromOthers({ db, viewer }) {
  const postIds = await shownPostIdsBy(db, viewer.id);
  const { less, plus } = await readCircle(db, viewer.id);
  return readTotals(db, postIds, { less: [...less, viewer.id], plus });
}

function mostResponsivePatterns(received) {
  const patterns = new Map();
  for (const { kind, member } of received) {
    const id = member.archetypeId;
    if (!id) continue;
    if (!patterns.has(id)) patterns.set(id, { id, flower: 0, heart: 0 });
    patterns.get(id)[kind] += 1;
  }
  const total = ({ flower, heart }) => flower + heart;
  return [...patterns.values()].sort((a, b) => total(b) - total(a)).slice(0, GARDEN_PATTERNS);
}

export async function readGarden(ctx) {
  const { db, viewer } = ctx;
  const totals = [...(await totalsFromOthers(ctx)).values()];
  const sumOf = (kind) => totals.reduce((sum, ofPost) => sum + ofPost[kind], 0);

  const rows = await findReceivedReactions(db, viewer.id, PATTERN_SAMPLE);
  const members = await loadMembers(
    ctx,
    rows.map(({ userId }) => userId),
  );
  const received = rows
    .map(({ kind, postId, userId }) => ({ kind, postId, member: members.get(userId) }))
    .filter(({ member }) => member);
  return {
    reactions: { flower: sumOf('flower'), heart: sumOf('heart') },
    latest: received.slice(0, GARDEN_PLANTS),
    patterns: mostResponsivePatterns(received),
  };
}
