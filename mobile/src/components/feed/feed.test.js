import { fakeServer, page, refusal } from '../../../tests/fakeServer';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import * as reanimated from 'react-native-reanimated';
import { memberOf } from '../../../tests/members';
import { renderSignedIn } from '../../../tests/wholeApp';
import { haptic } from '../../device/haptics';
import * as patternLine from './patternLine';
import { Bloom } from './reactions/bloom';

const postOf = (id, flower) => ({
  id,
  author: memberOf(id),
  text: `Words of ${id}`,
  mediaKeys: [],
  mediaUrls: [],
  audience: 'public',
  reactions: { flower, heart: 0 },
  myReactions: [],
  reactedConnections: { count: 0, members: [] },
  commentCount: 0,
  createdAt: new Date().toISOString(),
  editedAt: null,
});

const button = (name) => screen.getAllByRole('button', { name })[0];
const feels = () => haptic.mock.calls.flat();

async function openFeed(routes) {
  const server = fakeServer({
    'GET /feed': page([postOf('bea', 2), postOf('cal', 7)]),
    'PUT /posts/:id/reactions/:kind': {},
    ...routes,
  });
  const store = await renderSignedIn('Tabs', { screen: 'Feed' });
  await screen.findByText('Words of cal');
  haptic.mockClear();
  return { server, store };
}

afterEach(() => jest.restoreAllMocks());

test('a tap shows at once and draws no other post again', async () => {
  const cards = jest.spyOn(patternLine, 'PatternLine');
  const { store } = await openFeed();
  cards.mockClear();
  fireEvent.press(button('Send a flower, 2 flowers'));
  expect(button('Flower sent, 3 flowers')).toBeTruthy();
  expect(screen.UNSAFE_queryAllByType(Bloom)).toHaveLength(1);
  await waitFor(() => expect(store.getState().outbox).toEqual([]));
  expect([...new Set(cards.mock.calls.map(([{ member }]) => member.id))]).toEqual(['bea']);
  await waitFor(() => expect(feels()).toEqual(['soft', 'soft', 'light']));
});

test('with reduced motion nothing moves, and a reaction is still felt and announced', async () => {
  jest.spyOn(reanimated, 'useReducedMotion').mockReturnValue(true);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await openFeed();
  fireEvent.press(button('Send a heart, 0 hearts'));
  expect(announce).toHaveBeenLastCalledWith('Heart sent, 1 heart');
  await waitFor(() => expect(feels()).toEqual(['medium', 'heavy']));
  fireEvent.press(button('Send a flower, 2 flowers'));
  expect(screen.UNSAFE_queryAllByType(Bloom)).toEqual([]);
  await waitFor(() => expect(feels()).toHaveLength(5));
});

test('a refused post keeps its words and says why, and Retry sends it', async () => {
  const { server } = await openFeed({ 'POST /posts': refusal(429, 'tooManyPosts', { max: 30 }) });
  fireEvent.press(button('New post'));
  fireEvent.changeText(await screen.findByLabelText('Your thoughts'), 'Words of me');
  fireEvent.press(button('Post'));
  await screen.findAllByText('You can post 30 times a day.');
  expect(await screen.findByText('Words of me')).toBeTruthy();

  server.routes['POST /posts'] = postOf('me', 0);
  fireEvent.press(button('Retry'));
  await waitFor(() => expect(screen.getAllByTestId('post')).toHaveLength(3));
  expect(screen.queryByTestId('waiting-post')).toBeNull();
});
