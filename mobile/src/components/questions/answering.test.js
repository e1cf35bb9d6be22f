import { openAnsweringApp, submitAnswer } from '../../../tests/answeringApp.js';
import { goTo, tap } from '../../../tests/wholeApp.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { QUESTIONS } from '../../../tests/fakeQuestions.js';
import { refusal } from '../../../tests/fakeServer.js';

const [first, second, third] = QUESTIONS;
const scaleAt = QUESTIONS.findIndex(({ type }) => type === 'scale');
const bodiesSent = (server) => server.sent('PUT /answers/').map(({ body }) => body);
const pick = (place) => fireEvent.press(screen.getAllByRole('radio')[place]);

describe('answering', () => {
  test('an answer is private unless the member says otherwise, one question at a time', async () => {
    const { server } = await openAnsweringApp('Questions');
    expect(await screen.findByRole('button', { name: 'Submit' })).toBeDisabled();

    await tap('Show to connections', 'switch');
    await tap('Keep out of games', 'switch');
    await submitAnswer(first, 2);
    await submitAnswer(second);

    expect(await screen.findByText('Pattern forming (2/20)')).toBeOnTheScreen();
    await waitFor(() =>
      expect(bodiesSent(server)).toEqual([
        { optionId: first.options[2].id, visibility: 'connections', inGames: false },
        { optionId: second.options[0].id, visibility: 'private', inGames: true },
      ]),
    );
  });

  test('a scale is answered with its number', async () => {
    const { server } = await openAnsweringApp('Questions', { answered: scaleAt });
    await tap('4, Agree', 'radio');
    await tap('Submit');
    await waitFor(() => expect(bodiesSent(server)).toMatchObject([{ scale: 4 }]));
  });

  test("the server's new order counts from the next question, not the one being read", async () => {
    const { questions } = await openAnsweringApp('Questions');
    await screen.findByText(first.prompt);
    questions.order = [...QUESTIONS].reverse();

    await submitAnswer(first);
    await waitFor(() => expect(questions.answers.size).toBe(1));
    await submitAnswer(second);

    expect(await screen.findByText(QUESTIONS.at(-1).prompt)).toBeOnTheScreen();
  });

  test('a skipped question counts for nothing and comes back last', async () => {
    await openAnsweringApp('Questions', { order: [first, second, third] });
    await tap('Skip');
    await submitAnswer(second);
    await submitAnswer(third);
    await screen.findByText(first.prompt);
    expect(screen.getByText('Pattern forming (2/20)')).toBeOnTheScreen();

    await tap('Skip');
    expect(await screen.findByText('Only the question you skipped is left')).toBeOnTheScreen();
  });

  test("with no connection it goes on past the server's next 20", async () => {
    const { server } = await openAnsweringApp('Questions', { answered: 1 });
    await screen.findByText(second.prompt);
    server.isDown = true;
    for (const question of QUESTIONS.slice(1, 20)) await submitAnswer(question);

    await screen.findByText('Your archetype will appear as soon as you are back online.');
    await tap('Keep answering');
    await submitAnswer(QUESTIONS[20]);

    expect(await screen.findByText(QUESTIONS[21].prompt)).toBeOnTheScreen();
  });
});

describe('changing an answer', () => {
  async function openFirstAnswer(options) {
    const app = await openAnsweringApp('MyAnswers', options);
    fireEvent.press(await screen.findByText(first.prompt));
    await screen.findByText('My answer');
    return app;
  }

  test('is free before the 20th answer', async () => {
    const { server } = await openAnsweringApp('Questions');
    await submitAnswer(first);
    await tap('Previous question');
    expect(screen.getAllByRole('radio')[0]).toBeChecked();

    await submitAnswer(first, 1);

    await screen.findByText(second.prompt);
    await waitFor(() => expect(bodiesSent(server)[1].optionId).toBe(first.options[1].id));
  });

  test('by going back asks first from 20 on, and declining keeps the answer', async () => {
    const { server } = await openAnsweringApp('Questions', { answered: 20 });
    await submitAnswer(QUESTIONS[20]);
    await tap('Previous question');
    expect(screen.getByText(/you can’t change it again for 30 days/)).toBeOnTheScreen();

    await submitAnswer(QUESTIONS[20], 1);
    await tap('Keep my answer');

    expect(screen.getAllByRole('radio')[0]).toBeChecked();
    expect(bodiesSent(server)).toHaveLength(1);
  });

  test('locks it at once, even offline', async () => {
    const { server } = await openFirstAnswer({ answered: 20 });
    server.isDown = true;
    pick(1);
    await tap('Save');
    await tap('Change answer');

    expect(await screen.findByText(/^Locked until/)).toBeOnTheScreen();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
    await goTo('EditAnswer', { questionId: first.id });
    expect(screen.getAllByRole('radio')[0]).toBeDisabled();
  });

  test('spends no change when only its privacy differs', async () => {
    const { server } = await openFirstAnswer({ answered: 20 });
    await tap('Show to connections', 'switch');
    await tap('Save');

    expect(await screen.findByText('Shown to connections')).toBeOnTheScreen();
    await waitFor(() =>
      expect(bodiesSent(server)).toEqual([{ visibility: 'connections', inGames: true }]),
    );
  });

  test('is rolled back, with the reason, when another device has locked it', async () => {
    const { server } = await openFirstAnswer({ answered: 20 });
    server.routes['PUT /answers/:id'] = refusal(409, 'answerLocked', { until: '2099-01-01' });
    pick(1);
    await tap('Save');
    await tap('Change answer');

    expect(await screen.findByText(/You changed that answer recently/)).toBeOnTheScreen();
    expect(await screen.findByText(first.options[0].label)).toBeOnTheScreen();
  });
});
