import { fakeServer, refusal, signedInStore, wrapperOf } from '../../../tests/fakeServer.js';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fakeQuestions, QUESTIONS } from '../../../tests/fakeQuestions.js';
import { memberOf } from '../../../tests/members.js';
import { haptic } from '../../device/haptics';
import '../../i18n/index.js';
import { GameScreen } from './gameScreen.js';

const Stack = createNativeStackNavigator();
const scales = QUESTIONS.filter(({ type }) => type === 'scale').slice(0, 5);
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

const gameOf = (fields) => ({
  id: 'game',
  mode: 'guess',
  state: 'open',
  starterId: 'me',
  partnerId: 'bea',
  member: memberOf('bea'),
  turn: 'yours',
  questionIds: scales.map(({ id }) => id),
  guesses: null,
  correctCount: null,
  revealed: false,
  marks: null,
  customQuestion: null,
  answers: null,
  customAnswer: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  expiresAt: '2027-01-08T00:00:00.000Z',
  ...fields,
});

async function openGame(routes) {
  const server = fakeServer({ ...fakeQuestions().routes, ...routes });
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Game" component={GameScreen} initialParams={{ gameId: 'game' }} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: wrapperOf(await signedInStore()) },
  );
  return server;
}

test('the cards turn one by one, each with its own feel, and a near miss is named', async () => {
  const marks = [3, 4, 1, 2, 3].map((answer, at) => ({
    questionId: scales[at].id,
    guess: 3,
    answer,
    correct: answer === 3,
  }));
  const game = gameOf({ state: 'completed', correctCount: 2, revealed: true, marks });
  const server = await openGame({
    'GET /games/:id': () => game,
    'POST /games/:id/seen': () => Object.assign(game, { turn: 'finished' }),
  });

  await press('Turn the cards over');
  const verdicts = ['Spot on', 'So close', 'Not this time', 'So close', 'Spot on'];
  for (const [at, verdict] of verdicts.entries()) {
    expect(screen.queryByText(verdict)).toBeNull();
    await press('Turn this card');
    expect(screen.getByText(verdict)).toBeTruthy();
    expect(server.sent('POST')).toEqual([]);
    await press(at < 4 ? 'Next card' : 'See the whole round');
  }

  expect(haptic.mock.calls.flat()).toEqual(['success', 'medium', 'soft', 'medium', 'success']);
  expect(await screen.findByText('2/5')).toBeTruthy();
  await waitFor(() => expect(server.sent('POST /games/game/seen')).toHaveLength(1));
});

test('a written answer that comes too late is still shown to its author', async () => {
  const game = gameOf({
    mode: 'ask',
    starterId: 'bea',
    partnerId: 'me',
    questionIds: [],
    customQuestion: 'What do you miss?',
  });
  await openGame({
    'GET /games/:id': () => game,
    'POST /games/:id/answers': () => {
      Object.assign(game, { state: 'expired', turn: 'finished' });
      return refusal(409, 'gameExpired');
    },
  });

  await userEvent.paste(await screen.findByLabelText('Your answer'), 'The sea');
  await press('Send');
  expect(await screen.findByText('This game has ended')).toBeTruthy();
  expect(screen.getByText('The sea')).toBeTruthy();
});
