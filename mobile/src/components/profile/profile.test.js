import { fakeServer, page, refusal } from '../../../tests/fakeServer';
import { screen } from '@testing-library/react-native';
import { PATTERN_IDS } from '#core/patterns.js';
import { profileOf } from '../../../tests/members';
import { renderSignedIn, tap } from '../../../tests/wholeApp';
import { heldReply } from '../../../tests/time';

const OWN_PATTERNS = {
  scores: Object.fromEntries(PATTERN_IDS.map((id, rank) => [id, 80 - rank])),
  archetypeId: PATTERN_IDS[0],
  ranking: PATTERN_IDS,
  answerCount: 20,
};

function open(screenName, fields, routes) {
  fakeServer({
    'GET /discover': page([]),
    'GET /pattern-profile': OWN_PATTERNS,
    'GET /users/bea': profileOf('bea', fields),
    ...routes,
  });
  return renderSignedIn(screenName, { userId: 'bea' });
}

const button = (name) => screen.findByRole('button', { name });

describe('a profile', () => {
  test.each([
    ['none', ['Connect']],
    ['requested', ['Requested']],
    ['incoming', ['Accept', 'Decline']],
    ['connected', ['Message', 'Start game']],
  ])('with the relation %s offers %j', async (state, actions) => {
    await open('Profile', { relation: { state, connectionId: 'c1', conversationId: 'v1' } });
    for (const action of actions) expect(await button(action)).toBeEnabled();
  });

  test('shows Requested before the server has answered', async () => {
    await open('Profile', {}, { 'POST /connections': heldReply() });
    await tap('Connect');
    expect(await button('Requested')).toBeOnTheScreen();
  });

  test('that is still forming shows its count, and no chart or breakdown', async () => {
    const forming = { archetypeId: null, compatibility: null, patterns: [], breakdown: null };
    await open('Profile', { ...forming, formingCount: 19, firmness: null });
    await screen.findByText('Pattern forming (19/20)');
    expect(screen.queryByText('Top 5 patterns')).toBeNull();
    expect(screen.queryByText('See the full comparison')).toBeNull();
  });

  test('that is hidden says so, and offers nothing', async () => {
    await open('Profile', {}, { 'GET /users/bea': refusal(404, 'notFound') });
    await screen.findByText('This content is no longer available.');
    expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();
  });

  test('of one’s own has Edit in place of the actions, and no score', async () => {
    fakeServer({ 'GET /discover': page([]) });
    await renderSignedIn('Profile', { userId: 'me' });
    for (const name of ['Edit', 'Settings', 'My answers']) await button(name);
    expect(screen.queryByText('Compatibility')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();
  });
});

describe('a comparison', () => {
  test('names the closest and furthest areas, for either intent that both are open to', async () => {
    await open('Comparison');
    await screen.findByText('Most alike: Love');
    expect(screen.getByText('Most different: Risk')).toBeOnTheScreen();
    expect(screen.getByText(/^You show love in similar ways/)).toBeOnTheScreen();
    await tap('As friends', 'radio');
    expect(screen.getByText(/^You expect similar things/)).toBeOnTheScreen();
  });

  test('never words romance to someone who wants only friendship', async () => {
    await open('Comparison', { intent: 'friendship' });
    await screen.findByText(/^You expect similar things/);
    expect(screen.queryByText('As partners')).toBeNull();
  });

  test('gives no score for a pattern outside the other’s top 5', async () => {
    await open('Comparison');
    await button('Telescope: you 80, Bea 85');
    await button('Clock: you 79, Bea not shown');
    expect(screen.getByText('You share Telescope')).toBeOnTheScreen();
    expect(screen.getByText('Their Lake')).toBeOnTheScreen();
  });
});
