import { TOP_PATTERNS } from '#core/limits.js';
import { AREA_OF_PATTERN, AREAS } from '#core/patterns.js';

const STARTERS = 3;
const MOST_SHARED_STARTERS = 2;
/** A gap of this or less, in a pattern or on average in an area, is not called a difference. */
const NOTABLE_GAP = 10;

export const topIdsOf = (patterns) => patterns.slice(0, TOP_PATTERNS).map(({ id }) => id);

/** The patterns in both top fives, those that rank highest for the pair first. */
export function sharedStrengths(myTopIds, theirTopIds) {
  const jointRank = (id) => myTopIds.indexOf(id) + theirTopIds.indexOf(id);
  return myTopIds
    .filter((id) => theirTopIds.includes(id))
    .sort((a, b) => jointRank(a) - jointRank(b));
}

/** The ways to read a comparison. Romance is among them only if both are open to it. */
export function lensesFor(myIntent, theirIntent) {
  const intents = [myIntent, theirIntent];
  if (intents.includes('friendship')) return ['friendship'];
  return intents.includes('relationship') ? ['romance'] : ['romance', 'friendship'];
}

const gapOf = ({ mine, theirs }) => Math.abs(mine - theirs);
const widestFirst = (a, b) => gapOf(b) - gapOf(a);
const firstIn = (area, rows) => rows.find(({ id }) => AREA_OF_PATTERN[id] === area) ?? null;

function pickStarters(shared, onlyTheirs) {
  const about = (kind) => (row) => ({ patternId: row.id, kind });
  const common = shared.map(about('shared'));
  return [
    ...common.slice(0, MOST_SHARED_STARTERS),
    ...[...onlyTheirs].sort(widestFirst).map(about('theirs')),
    ...common.slice(MOST_SHARED_STARTERS),
  ].slice(0, STARTERS);
}

/**
 * All that the comparison says, from one's own pattern profile and the other's public profile.
 * A row is `{ id, mine, theirs }`, and `theirs` is null for a pattern that they do not show.
 */
export function compare(own, { patterns, breakdown }) {
  const shown = new Map(patterns.map(({ id, score }) => [id, score]));
  const rowOf = (id) => ({ id, mine: own.scores[id], theirs: shown.get(id) ?? null });
  const myTop = own.ranking.slice(0, TOP_PATTERNS);
  const theirTop = topIdsOf(patterns);

  const shared = sharedStrengths(myTop, theirTop).map(rowOf);
  const onlyTheirs = theirTop.filter((id) => !myTop.includes(id)).map(rowOf);
  const onlyMine = myTop.filter((id) => !theirTop.includes(id)).map(rowOf);
  const known = [...shown.keys()].map(rowOf);

  const areas = [...AREAS].sort((a, b) => breakdown[b] - breakdown[a]);
  const [closest, last] = [areas[0], areas.at(-1)];
  const standsApart = breakdown[last] < breakdown[closest] && 100 - breakdown[last] > NOTABLE_GAP;
  const furthest = standsApart ? last : null;
  const gaps = known.filter((row) => gapOf(row) > NOTABLE_GAP).sort(widestFirst);

  return {
    strongest: [...shared, ...onlyTheirs, ...onlyMine],
    everyPattern: patterns.length > TOP_PATTERNS ? known : null,
    alike: { area: closest, row: firstIn(closest, shared) },
    different: { area: furthest, row: firstIn(furthest, gaps) },
    starters: pickStarters(shared, onlyTheirs),
  };
}
