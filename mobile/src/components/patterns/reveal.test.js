import { openAnsweringApp, submitAnswer } from '../../../tests/answeringApp.js';
import { goTo, tap } from '../../../tests/wholeApp.js';
import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { PATTERN_IDS } from '#core/patterns.js';
import { QUESTIONS } from '../../../tests/fakeQuestions.js';
import { heldReply } from '../../../tests/time.js';
import texts from '../../locales/en/patterns.json';

const { lighthouse, telescope, moon } = texts;

test('the 20th answer opens the reveal, once', async () => {
  await openAnsweringApp('Questions', { answered: 19 });
  await submitAnswer(QUESTIONS[19]);

  expect(await screen.findByText(lighthouse.portrait)).toBeOnTheScreen();
  expect(screen.getByText(telescope.essence)).toBeOnTheScreen();
  expect(screen.getByText(/20 more answers will make it firmer/)).toBeOnTheScreen();

  await tap('Go to Discover');
  expect(await screen.findByRole('button', { name: 'My profile' })).toBeOnTheScreen();
  expect(screen.queryByText(lighthouse.portrait)).toBeNull();
});

test('a reveal that lands late waits until it would interrupt nothing', async () => {
  const { server } = await openAnsweringApp('Questions', { answered: 19 });
  const [save, reply] = [server.routes['PUT /answers/:id'], heldReply()];
  server.routes['PUT /answers/:id'] = (request) => reply().then(() => save(request));
  await submitAnswer(QUESTIONS[19]);
  await screen.findByText('Reading your pattern…');

  await goTo('Atlas');
  reply.give();
  await screen.findByText('Yours');
  expect(screen.queryByText(lighthouse.portrait)).toBeNull();

  await tap('Back');
  expect(await screen.findByText(lighthouse.portrait)).toBeOnTheScreen();
});

test('the member is told when their archetype changes, and not before', async () => {
  const { questions } = await openAnsweringApp('Questions', { answered: 20 });
  await submitAnswer(QUESTIONS[20]);
  await waitFor(() => expect(questions.answers.size).toBe(21));
  expect(screen.queryByText(/Your archetype/)).toBeNull();

  questions.leader = 'moon';
  await submitAnswer(QUESTIONS[21]);
  await screen.findByText('Your archetype is now Moon.');
  await tap('See it');

  expect(await screen.findByText('Your archetype has changed')).toBeOnTheScreen();
  expect(screen.getByText(moon.portrait)).toBeOnTheScreen();
});

describe('My patterns', () => {
  test('shows no score while the pattern is forming', async () => {
    await openAnsweringApp('MyPatterns', { answered: 19 });
    expect(await screen.findByText('Pattern forming (19/20)')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/out of 100/)).toBeNull();
  });

  test('charts the top 5 and all 31, each with the answers that counted', async () => {
    const { server } = await openAnsweringApp('MyPatterns', { answered: 20 });
    expect(await screen.findAllByLabelText(/out of 100/)).toHaveLength(5 + PATTERN_IDS.length);

    await tap(/^Moon, /);

    expect(await screen.findByText(QUESTIONS[0].options[0].label)).toBeOnTheScreen();
    expect(server.sent('GET /pattern-profile/reasons/moon')).toHaveLength(1);
  });

  test("shares the archetype's words and no answer or score", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await openAnsweringApp('MyPatterns', { answered: 20 });
    await tap('Share my archetype');
    expect(share).toHaveBeenCalledWith({
      message: `My archetype is Lighthouse: ${lighthouse.essence}\n\n${lighthouse.portrait}`,
    });
  });
});
