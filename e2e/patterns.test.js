import { expect, test } from 'vitest';
import { bank } from '../backend/app/bank/index.js';
import patternsEn from '../mobile/src/locales/en/patterns.json' with { type: 'json' };
import questionsEn from '../mobile/src/locales/en/questions.json' with { type: 'json' };
import patternsEs from '../mobile/src/locales/es/patterns.json' with { type: 'json' };
import { browserStage } from './support/stage.js';

const stage = browserStage();

const promptAt = (slot) => questionsEn[bank.questions[slot].id].prompt;
const options = (phone) => phone.page.getByRole('radio');

async function openFromProfile(phone, shortcut) {
  await phone.tap('My profile');
  await phone.tap(shortcut);
}

/** Answers the shared questions from slot `from` up to, but not including, `to`. */
async function answerSlots(phone, from, to) {
  for (let slot = from; slot < to; slot++) {
    await phone.sees(promptAt(slot));
    await options(phone).first().click();
    await phone.tap('Submit');
  }
}

async function seesRevealOf(phone, member) {
  await phone.role('button', 'Go to Discover').waitFor();
  const { archetypeId, ranking } = await member.get('/pattern-profile');
  await phone.sees(patternsEn[archetypeId].portrait);
  await phone.sees(patternsEn[ranking[1]].name);
  await phone.sees('A first reading');
  return archetypeId;
}

test('Acceptance check 2: the pattern forms over 19 answers, and the 20th brings an archetype', async () => {
  const member = await stage.server.join();
  const phone = await stage.open({ member });
  await openFromProfile(phone, 'Answer questions');
  await answerSlots(phone, 0, 19);
  await phone.sees(promptAt(19));

  await phone.tap('Back');
  await phone.role('heading', 'My profile').waitFor();
  await phone.sees('Pattern forming (19/20)');

  await phone.tap('Answer questions');
  await answerSlots(phone, 19, 20);
  const archetypeId = await seesRevealOf(phone, member);

  await phone.tap('Go to Discover');
  await phone.tap('My profile');
  await phone.sees(patternsEn[archetypeId].name);
  await phone.seesNo(/Pattern forming/);
});

test('Acceptance check 11: pattern names show in Spanish, and a key with no Spanish in English', async () => {
  const untranslated = `name:"${patternsEs.lighthouse.name}",`;
  async function serveWithoutTheKey(route) {
    const script = await (await fetch(route.request().url())).text();
    await route.fulfill({ contentType: 'text/javascript', body: script.replace(untranslated, '') });
  }
  const member = await stage.server.join({ answers: 20 });
  const phone = await stage.open({
    member,
    beforeOpen: (page) => page.route('**/app/**/*.js', serveWithoutTheKey),
  });

  await openFromProfile(phone, 'Settings');
  await phone.tap('Español', 'radio');
  await phone.tap('Atrás');
  await phone.tap('Mis patrones');
  await phone.tap('Atlas de patrones');

  for (const { id } of bank.patterns.filter((pattern) => pattern.id !== 'lighthouse')) {
    await phone.sees(patternsEs[id].name);
  }
  await phone.sees('Lighthouse');
  await phone.seesNo('Faro');
  await phone.sees(patternsEs.lighthouse.essence);
});

test('answers given offline outlast a restart, and the reveal comes when they land', async () => {
  const member = await stage.server.join({ answers: 17 });
  const phone = await stage.open({ member });
  await openFromProfile(phone, 'Answer questions');
  await phone.sees(promptAt(17));

  await phone.goOffline();
  await answerSlots(phone, 17, 20);
  await phone.sees('Your archetype will appear as soon as you are back online.');

  await phone.restartOffline();
  await phone.tap('My profile');
  await phone.sees('Pattern forming (20/20)');
  await phone.tap('Back');
  expect((await member.get('/pattern-profile')).answerCount).toBe(17);

  await phone.goOnline();
  await seesRevealOf(phone, member);
  expect((await member.get('/answers')).items).toHaveLength(20);
});

test('a change is explained first and then held for 30 days, while its privacy stays free', async () => {
  const member = await stage.server.join({ answers: 20 });
  const question = bank.questions.find(({ area, type }) => area === 'mind' && type === 'choice');
  const { prompt } = questionsEn[question.id];
  const stored = async () =>
    (await member.get('/answers')).items.find(({ questionId }) => questionId === question.id);
  const phone = await stage.open({ member });
  await openFromProfile(phone, 'My answers');

  await phone.text(prompt).click();
  await phone.sees('If you change this answer, you can’t change it again for 30 days.');
  await options(phone).nth(1).click();
  await phone.tap('Save');
  await phone.tap('Change answer');
  await phone.sees(/^Locked until /);
  await expect.poll(stored).toMatchObject({ optionId: question.options[1].id });

  await phone.text(prompt).click();
  await phone.tap('Show to connections', 'switch');
  expect(await options(phone).first().isDisabled()).toBe(true);
  await phone.tap('Save');
  await expect.poll(stored).toMatchObject({ visibility: 'connections' });
});

test('the pattern screens have no fault that axe can find', async () => {
  const member = await stage.server.join({ answers: 20 });
  const phone = await stage.open({ member, reducedMotion: 'reduce' });
  async function check(words) {
    await phone.sees(words);
    expect(await phone.accessibilityFaults()).toEqual([]);
  }

  await openFromProfile(phone, 'Answer questions');
  await check('Submit');
  await phone.tap('My answers');
  await check('How you think, learn and decide');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('My patterns');
  await check('Your top 5');
  await phone.tap('Read your portrait');
  await check(/The answers that counted most/);
  await phone.tap('Back');
  await phone.tap('Pattern atlas');
  await check('Yours');
});

test('in a browser, sharing copies the archetype', async () => {
  const member = await stage.server.join({ answers: 20 });
  const phone = await stage.open({ member, permissions: ['clipboard-read', 'clipboard-write'] });
  await openFromProfile(phone, 'My patterns');
  await phone.tap('Share my archetype');
  await phone.sees('Copied, ready to paste to a friend.');

  const { archetypeId } = await member.get('/pattern-profile');
  const copied = await phone.page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain(patternsEn[archetypeId].portrait);
});

test('with no clipboard, sharing shows the words to copy', async () => {
  const member = await stage.server.join({ answers: 20 });
  const beforeOpen = (page) => page.addInitScript(() => delete Navigator.prototype.clipboard);
  const phone = await stage.open({ member, beforeOpen });
  await openFromProfile(phone, 'My patterns');
  await phone.tap('Share my archetype');
  await phone.sees('Copy this to share it');

  const { archetypeId } = await member.get('/pattern-profile');
  expect(await phone.page.getByRole('dialog').innerText()).toContain(
    patternsEn[archetypeId].portrait,
  );
});
