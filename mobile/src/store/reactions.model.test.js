import { closeApp, openApp } from '../../tests/fakeServer';
import { waitFor } from '@testing-library/react-native';
import { REACTION_KINDS } from '#core/schemas/posts.js';
import { seededRandom } from '../../../backend/app/matching/seededRandom.js';
import { accountOf } from '../../tests/members';
import { startRealServer } from '../../tests/realServer';
import { blockMember, unblockMember } from './blocks';
import { http } from './http';
import { selectWrites } from './outbox/outboxSlice';
import { itemsOf } from './pages';
import { feedList, memberPostsList, postQuery } from './postCache';
import './posts';
import { selectShown } from './queries';
import { reactionOn, selectWantedReaction, setReaction } from './reactions';
import { signIn } from './session';

const SEEDS = Array.from({ length: Number(process.env.MODEL_RUNS ?? 5) }, (_, run) => run + 1);
const STEPS = 120;

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

/** Carries the app's requests in order. It can lose one, lose its reply, or hold the reply back. */
function layNetwork() {
  const network = { fault: 'none', held: [], carried: Promise.resolve() };
  http.defaults.adapter = async (request) => {
    const { fault } = network;
    if (fault === 'down') throw new Error('Network Error');
    const reply = await (network.carried = network.carried.then(() => server.send(request)));
    if (fault === 'losesReplies') throw new Error('Network Error');
    if (fault === 'holdsReplies') await new Promise((release) => network.held.push(release));
    return reply;
  };
  return network;
}

/** `me` holds the phone. `friend` is never blocked, while `rival` and `fan` come and go. */
async function gatherCast(seed) {
  const cast = {};
  for (const name of ['me', 'friend', 'rival', 'fan']) {
    cast[name] = await server.join(`${name}${seed}@example.com`, accountOf());
  }
  const posts = [];
  for (const author of [cast.friend, cast.friend, cast.rival]) {
    await cast.me.call('POST', '/connections', { userId: author.id });
    await author.call('POST', '/connections', { userId: cast.me.id });
    posts.push(await author.call('POST', '/posts', { text: 'Hello', audience: 'public' }));
  }
  return { ...cast, posts };
}

/** A post's copies in the feed, on its own screen and on its author's profile. */
function copiesOf(state, { id, author }) {
  const lists = [selectShown(state, feedList), selectShown(state, memberPostsList, author.id)];
  const listed = lists.flatMap((list) => (list ? itemsOf(list) : []));
  const opened = postQuery.select(id)(state);
  const isGone = opened.error?.status === 404;
  return [
    ...listed.filter((post) => post.id === id),
    ...(opened.data && !isGone ? [opened.data] : []),
  ];
}

const shownOn = (state, post, kind) =>
  copiesOf(state, post).map((copy) =>
    reactionOn(copy, kind, selectWantedReaction(state, post.id, kind)),
  );

/** What the database's rows say that the viewer should see. */
function storedOn(viewer, post, kind) {
  const hiddenIds = server
    .rows('select * from blocks')
    .map(({ blockerId, blockedId }) => [blockerId, blockedId])
    .filter((pair) => pair.includes(viewer.id))
    .flatMap((pair) => pair.filter((id) => id !== viewer.id));
  if (hiddenIds.includes(post.author.id)) return null;
  const senderIds = server
    .rows('select * from reactions')
    .filter((row) => row.postId === post.id && row.kind === kind && !hiddenIds.includes(row.userId))
    .map(({ userId }) => userId);
  return { isOn: senderIds.includes(viewer.id), count: senderIds.length };
}

test.each(SEEDS)(
  'seed %i: after random taps, faults, restarts and blocks, the app, the counts and the rows agree',
  async (seed) => {
    const random = seededRandom(seed);
    const pick = (list) => list[Math.floor(random() * list.length)];
    const network = layNetwork();
    const { me, friend, rival, fan, posts } = await gatherCast(seed);
    const buttons = posts.flatMap((post) =>
      REACTION_KINDS.map((kind) => ({ post, kind, wanted: false })),
    );
    const safeButtons = buttons.filter(({ post }) => post.author.id === friend.id);
    const views = [
      [feedList, undefined],
      ...[friend, rival].map(({ id }) => [memberPostsList, id]),
      ...posts.map(({ id }) => [postQuery, id]),
    ];

    let store = await openApp();
    const load = ([query, arg]) => store.dispatch(query.initiate(arg, { forceRefetch: true }));
    const retry = () => store.dispatch((_dispatch, _getState, { member }) => member.outbox.wake());
    const releaseReplies = () =>
      network.held
        .splice(0)
        .reverse()
        .forEach((release) => release());
    await store.dispatch(signIn(me.session));
    await Promise.all(views.map(load));

    async function tap() {
      const button = pick(buttons);
      for (let taps = pick([1, 1, 2, 3]); taps > 0; taps--) {
        button.wanted = !button.wanted;
        await store.dispatch(
          setReaction({ postId: button.post.id, kind: button.kind, on: button.wanted }),
        );
      }
    }
    async function restart() {
      closeApp(store);
      store = await openApp();
      views.forEach(load);
    }
    function othersReact() {
      const { post, kind } = pick(buttons);
      return pick([friend, rival, fan]).call(
        pick(['PUT', 'PUT', 'DELETE']),
        `/posts/${post.id}/reactions/${kind}`,
      );
    }
    const steps = [
      ...[tap, tap, tap, tap, othersReact, othersReact, retry, releaseReplies, restart],
      () => void load(pick(views)),
      () => void load(views[0]),
      () => void (network.fault = pick(['none', 'down', 'losesReplies', 'holdsReplies'])),
      () =>
        store.dispatch(pick([blockMember, unblockMember])({ userId: pick([fan, fan, rival]).id })),
      () => pick([fan, rival]).call(pick(['PUT', 'DELETE', 'DELETE']), `/blocks/${me.id}`),
    ];

    for (let step = 0; step < STEPS; step++) {
      await pick(steps)();
      await network.carried;
      for (const { post, kind, wanted } of safeButtons) {
        const [first, ...others] = shownOn(store.getState(), post, kind);
        expect(first.isOn).toBe(wanted);
        others.forEach((other) => expect(other.isOn).toBe(wanted));
      }
    }

    network.fault = 'none';
    await waitFor(() => {
      releaseReplies();
      retry();
      const { queries } = store.getState().api;
      expect(Object.values(queries).filter(({ status }) => status === 'pending')).toEqual([]);
      expect(selectWrites(store.getState())).toEqual([]);
    });
    // One view of each post is fetched; the other copies have to follow it.
    for (const view of pick([views.slice(1, 3), views.slice(3)])) await load(view);
    await network.carried;

    for (const { post, kind, wanted } of safeButtons)
      expect(storedOn(me, post, kind).isOn).toBe(wanted);
    for (const { post, kind } of buttons) {
      const stored = storedOn(me, post, kind);
      if (!stored) continue;
      expect(reactionOn(await me.call('GET', `/posts/${post.id}`), kind)).toEqual(stored);
      const shown = shownOn(store.getState(), post, kind);
      expect(shown.length).toBeGreaterThan(0);
      expect(shown).toEqual(shown.map(() => stored));
    }
  },
);
