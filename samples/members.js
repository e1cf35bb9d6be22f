import { GENDERS } from '#core/schemas/users.js';
import { DAY } from '#core/time.js';
import { storedProfileOf } from '../backend/app/matching/packedProfile.js';
import { archetypeOf, scoreAnswers, valueOf } from '../backend/app/matching/scoring.js';
import { seededRandom } from '../backend/app/matching/seededRandom.js';
import { simulateAdaptiveMember } from '../backend/app/matching/simulateMember.js';
import { upsertAnswer } from '../backend/app/models/answers.js';
import { createAccount } from '../backend/app/services/accounts.js';
import { transact } from '../backend/app/services/context.js';
import { recordPhoto, storePhoto } from '../backend/app/services/photos/uploads.js';
import { saveProfile } from '../backend/app/services/profiles.js';
import { between, pick } from './chance.js';
import { drawPicture } from './pictures.js';
import { DAY_JOBS, HOPES, LINE_BY_ARCHETYPE, NAMES } from './words.js';

const YEAR = 365.25 * DAY;

const PEOPLE = GENDERS.flatMap((gender) =>
  NAMES[gender].map((displayName) => ({ gender, displayName })),
);

async function inventMember(ctx, person, seed) {
  const random = seededRandom(seed);
  const answerCount = pick(random, [24, 35, 45, 60, 60, 85, 110]);
  const { codes } = simulateAdaptiveMember(ctx.bank, random, { answerCount });
  const archetypeId = archetypeOf(scoreAnswers(ctx.bank, codes));
  const age = 19 + between(random, 0, 7) ** 2;
  const pictures = Array.from({ length: pick(random, [0, 1, 1, 1, 1, 1, 2]) }, () =>
    drawPicture(random),
  );
  const profile = {
    ...person,
    birthDate: new Date(ctx.now - age * YEAR).toISOString().slice(0, 10),
    intent: pick(random, ['both', 'both', 'relationship', 'friendship']),
    interestedIn: random() < 0.7 ? GENDERS : [pick(random, GENDERS)],
    bio: `${pick(random, DAY_JOBS)} ${LINE_BY_ARCHETYPE[archetypeId]} ${pick(random, HOPES)}`.trim(),
    photoKeys: await Promise.all(pictures.map(async (picture) => storePhoto(ctx, await picture))),
  };
  return { profile, codes, random };
}

async function storeMember(ctx, { profile, codes, random }) {
  const viewer = await createAccount(ctx, {
    sample: true,
    showFullPatterns: random() < 0.3,
    ...storedProfileOf(ctx.bank, codes),
  });
  for (const key of profile.photoKeys) await recordPhoto({ ...ctx, viewer }, key);
  await saveProfile({ ...ctx, viewer }, profile);

  for (const [slot, question] of ctx.bank.questions.entries()) {
    if (codes[slot] === 0) continue;
    await upsertAnswer(ctx.db, {
      userId: viewer.id,
      questionId: question.id,
      ...valueOf(question, codes[slot]),
      visibility: random() < 0.1 ? 'connections' : 'private',
      inGames: true,
      createdAt: ctx.now,
    });
  }
}

/** Adds all the sample members or none. They have no e-mail address, so nobody can sign in as one. */
export async function createSampleMembers(ctx) {
  const members = await Promise.all(PEOPLE.map((person, at) => inventMember(ctx, person, at + 1)));
  await transact(ctx, async (tx) => {
    for (const member of members) await storeMember(tx, member);
  });
}
