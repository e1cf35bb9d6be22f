import { fakeServer, page, refusal } from '../../../tests/fakeServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { cardOf, profileOf } from '../../../tests/members';
import { renderSignedIn, tap } from '../../../tests/wholeApp';
import { choiceOf } from './hooks/useSwipe';

function serve(cards, routes) {
  const dealtWith = new Set();
  return fakeServer({
    'GET /discover': () => page(cards.filter(({ id }) => !dealtWith.has(id))),
    'GET /passes/count': { count: 0 },
    'PUT /passes/:id': ({ params }) => void dealtWith.add(params.id),
    'DELETE /passes/:id': ({ params }) => void dealtWith.delete(params.id),
    'POST /connections': ({ body }) => dealtWith.add(body.userId) && { id: 'c1', state: 'pending' },
    ...routes,
  });
}

const onTop = (name) => screen.findByRole('button', { name: `Open ${name}’s profile` });
const swipe = (id, translationX) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [{ translationX, velocityX: 0 }]),
  );

test.each([
  [150, 0, 'connect'],
  [-150, 0, 'pass'],
  [-70, -900, 'pass'],
  [70, 0, null],
  [20, 3000, null],
  [150, -3000, null],
])('letting go at %i with speed %i chooses %s', (translationX, velocityX, choice) => {
  expect(choiceOf({ translationX, velocityX })).toBe(choice);
});

test('a card shows the member, the worded score and why', async () => {
  serve([cardOf('bea', { sample: true, topPatternIds: ['moon', 'lake', 'ivy', 'kite', 'dice'] })]);
  await renderSignedIn();
  await screen.findByText('You are both strong in Lake');
  for (const words of ['Bea 31', 'under 5 km', 'Lighthouse', '72', 'Very alike', 'Sample member']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

test.each([
  [{ archetypeId: 'kite' }, null, 'Still answering'],
  [{ archetypeId: null }, 'kite', 'Answer to see'],
  [{ archetypeId: null }, null, 'Both to answer'],
])('a missing score says whose answers it needs (%#)', async (me, archetypeId, words) => {
  serve([cardOf('bea', { archetypeId, compatibility: null })], {
    'GET /users/:id': profileOf('me', me),
  });
  await renderSignedIn();
  await screen.findByText(words);
  expect(screen.getByText('—')).toBeOnTheScreen();
});

test('swipes pass and connect, and Undo takes back passes in reverse order', async () => {
  const server = serve(['bea', 'cy', 'dee', 'eve'].map((id) => cardOf(id)));
  await renderSignedIn();
  await onTop('Bea');
  await swipe('bea', -200);
  await onTop('Cy');
  await swipe('cy', 200);
  await onTop('Dee');
  await tap('Pass');
  await onTop('Eve');
  await tap('Undo pass');
  await onTop('Dee');
  await tap('Undo pass');
  await onTop('Bea');
  expect(screen.getByRole('button', { name: 'Undo pass' })).toBeDisabled();
  await waitFor(() => expect(server.sent('DELETE /passes')).toHaveLength(2));
  expect(server.sent('POST /connections').map(({ body }) => body)).toEqual([{ userId: 'cy' }]);
});

test('Undo does not keep a card that the server no longer shows', async () => {
  const server = serve([cardOf('bea'), cardOf('cy')]);
  await renderSignedIn();
  await onTop('Bea');
  await tap('Pass');
  server.routes['GET /discover'] = page([cardOf('dee')]);
  await tap('Undo pass');
  await onTop('Dee');
});

test('a refused request brings the card back', async () => {
  const server = serve([cardOf('bea'), cardOf('cy')], {
    'POST /connections': refusal(429, 'tooManyRequests'),
  });
  await renderSignedIn();
  await onTop('Bea');
  await tap('Connect');
  await waitFor(() => expect(server.sent('POST /connections')).toHaveLength(1));
  await onTop('Bea');
});

test('the next page is fetched ahead, and a member on both pages is shown once', async () => {
  const server = serve([], {
    'GET /discover': ({ query }) =>
      query.cursor ? page([cardOf('bea'), cardOf('cy')]) : page([cardOf('bea')], 'more'),
  });
  await renderSignedIn();
  await waitFor(() => expect(server.sent('GET /discover')).toHaveLength(2));
  await onTop('Bea');
  await tap('Pass');
  await onTop('Cy');
  await tap('Pass');
  await screen.findByText('No one matches yet — widen distance.');
});

test('a failed load says so, and Retry recovers', async () => {
  const server = serve([], { 'GET /discover': refusal(500, 'serverError') });
  await renderSignedIn();
  await screen.findByText('Something went wrong, try again.');
  server.routes['GET /discover'] = page([cardOf('bea')]);
  await tap('Retry');
  await onTop('Bea');
});

test('raising the youngest age past the oldest carries the oldest along', async () => {
  const server = serve([], { 'PATCH /preferences': {} });
  await renderSignedIn('Filters');
  fireEvent(await screen.findByLabelText('Oldest'), 'valueChange', 30);
  fireEvent(screen.getByLabelText('Youngest'), 'valueChange', 40);
  await tap('Show people');
  await waitFor(() => expect(server.sent('PATCH')[0].body).toEqual({ ageMin: 40, ageMax: 40 }));
});
