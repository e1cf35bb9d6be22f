import { LOPSIDED, MIN_MEMBERS, OFTEN_SKIPPED } from './app/services/bankUsage.js';

const percent = new Intl.NumberFormat('en', { style: 'percent', minimumFractionDigits: 1 }).format;
const withShare = ({ patternId, share }) => `${percent(share)} ${patternId}`;

/** Rows of cells as aligned lines, under a heading. */
function section(heading, rows) {
  const widthOf = (column) => Math.max(...rows.map((row) => row[column].length));
  const lines = rows.map((row) => row.map((cell, column) => cell.padEnd(widthOf(column))));
  const body = lines.map((cells) => `  ${cells.join('   ')}`.trimEnd()).join('\n');
  return `${heading}\n${body || '  None.'}`;
}

const FIGURES = {
  'Score against hidden trait (r)': (quality) => quality.traitCorrelation.toFixed(2),
  'Two patterns tied at 100': (quality) => percent(quality.tiedAt100),
  'Largest archetype': (quality) => withShare(quality.archetypeShares.at(0)),
  'Smallest archetype': (quality) => withShare(quality.archetypeShares.at(-1)),
  'Archetype in the hidden top five': (quality) => percent(quality.inHiddenTopFive),
  'Strangers: 5th, 50th, 95th percentile': ({ strangerPercentiles }) =>
    [5, 50, 95].map((rank) => strangerPercentiles[rank]).join(', '),
  'A near-twin outscores a stranger': (quality) => percent(quality.twinBeatsStranger),
};

/** `runs` are results of `bankQuality`, each with its `answerCount` and `adaptive`. */
export const describeQuality = ({ seeds, members }, runs) =>
  section(`Simulated members: ${members} for each of the seeds ${seeds.join(', ')}`, [
    ['Answers', ...runs.map((run) => `${run.answerCount}, ${run.adaptive ? 'adaptive' : 'fixed'}`)],
    ...Object.entries(FIGURES).map(([label, figureOf]) => [label, ...runs.map(figureOf)]),
  ]);

const amongMembers = ({ share, members }) => `${percent(share)} of ${members}`;

export const describeUsage = (usage) =>
  [
    section(
      `Archetype shares (members with an archetype: ${usage.formedMembers})`,
      usage.archetypeShares.map(({ patternId, share }) => [patternId, percent(share)]),
    ),
    section(
      `Lopsided options (chosen by under ${percent(LOPSIDED.below)} or over ${percent(LOPSIDED.above)})`,
      usage.lopsidedOptions.map((row) => [row.questionId, `${row.value}`, amongMembers(row)]),
    ),
    section(
      `Skipped questions (by over ${percent(OFTEN_SKIPPED)})`,
      usage.skippedQuestions.map((row) => [row.questionId, amongMembers(row)]),
    ),
    `A question is judged once ${MIN_MEMBERS} members have met it. Sample members are left out.`,
  ].join('\n\n');
