import { sendMessage } from '../support/chat.js';
import { photoForm, plainPhoto, PROFILE } from '../support/client.js';
import { guessesFor } from '../support/games.js';

/*
 * The status that each route gives to: a stranger, a connection, a blocked, a suspended and a
 * deleted member, and someone signed out.
 */
const ANYONE = '200 200 200 200 200 200';
const NEEDS_PROOF = '401 401 401 401 401 401';
const NOT_SET_UP = '403 403 403 403 403 403';
const OWN_ACCOUNT = '200 200 200 200 401 401';
const OWN = '200 200 200 403 401 401';
const IF_VISIBLE = '200 200 404 403 401 401';
const IF_CONNECTED = '403 200 404 403 401 401';
const IF_PART_OF_IT = '404 200 404 403 401 401';
const KEPT_AFTER_BLOCK = '404 200 200 403 401 401';
const FROZEN_BY_BLOCK = '404 200 403 403 401 401';
const AUTHOR_ONLY = '404 403 404 403 401 401';
const MODERATORS = '403 403 403 403 401 401';

const withBody = (body) => () => ({ body });
const ofOwner = ({ owner }) => ({ id: owner.id });
const ofQuestion = ({ question }) => ({ id: question.id });
const ofConversation = ({ conversationId }) => ({ id: conversationId });
const ofPost = (scene) => scene.post();
const also = (aim, more) => async (scene) => ({ ...(await aim(scene)), ...more });

const PLAYERS = { answers: 5 };
const APART = { connected: false };
const FORMED = { answers: 20 };
const PROOF = { identityToken: 'x', nonce: 'x' };

/** Each row is `[statuses, aim, scene options]`. `aim(scene)` gives `{ id, query, body }` or `{ path }`. */
export const ROUTES = {
  'GET /health': [ANYONE],
  'GET /about': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'POST /auth/email/request': [ANYONE, ({ caller }) => ({ body: { email: caller.email } })],
  'POST /auth/email/verify': [
    ANYONE,
    ({ caller }) => ({ body: { email: caller.email, code: '1' } }),
  ],
  'POST /auth/nonce': [ANYONE],
  'POST /auth/apple': [NOT_SET_UP, withBody(PROOF)],
  'POST /auth/google': [NOT_SET_UP, withBody(PROOF)],
  'POST /auth/refresh': [NEEDS_PROOF, withBody({ refreshToken: 'made.up' })],
  'POST /auth/sign-out': [OWN_ACCOUNT],
  'GET /account/export': [OWN_ACCOUNT],
  'DELETE /account': [OWN_ACCOUNT],

  'GET /users/me': [OWN_ACCOUNT],
  'PUT /users/me': [OWN, withBody(PROFILE)],
  'GET /users/{id}': [IF_VISIBLE, ofOwner, FORMED],
  'GET /preferences': [OWN_ACCOUNT],
  'PATCH /preferences': [OWN, withBody({ showAge: false })],
  'PUT /location': [OWN, withBody({ lat: 1, lng: 1 })],
  'DELETE /location': [OWN_ACCOUNT],
  'POST /media': [OWN, async () => ({ body: photoForm(await plainPhoto().jpeg().toBuffer()) })],
  'GET /media/{key}': [
    '404 200 404 404 404 404',
    async (scene) => ({ path: await scene.photoLink() }),
  ],

  'GET /questions': [OWN],
  'GET /questions/next': [OWN],
  'PUT /skips/{questionId}': [OWN, ofQuestion],
  'PUT /answers/{questionId}': [OWN, also(ofQuestion, { body: { scale: 2 } })],
  'GET /answers': [OWN],
  'GET /users/{id}/answers': [IF_CONNECTED, ofOwner, FORMED],
  'GET /pattern-profile': [OWN],
  'GET /pattern-profile/reasons/{patternId}': [OWN, () => ({ id: 'lake' })],

  'GET /discover': [OWN, undefined, { ...FORMED, ...APART }],
  'PUT /passes/{userId}': [IF_VISIBLE, ofOwner],
  'DELETE /passes/{userId}': [OWN, ofOwner],
  'DELETE /passes': [OWN],
  'GET /passes/count': [OWN],

  'GET /connections': [OWN],
  'POST /connections': [IF_VISIBLE, ({ owner }) => ({ body: { userId: owner.id } })],
  'POST /connections/{id}/accept': [IF_PART_OF_IT, (scene) => scene.request(), APART],
  'POST /connections/{id}/decline': [IF_PART_OF_IT, (scene) => scene.request(), APART],
  'DELETE /connections/{id}': [KEPT_AFTER_BLOCK, ({ connectionId }) => ({ id: connectionId })],
  'GET /blocks': [OWN],
  'PUT /blocks/{userId}': [OWN, ofOwner],
  'DELETE /blocks/{userId}': [OWN, ofOwner],

  'GET /games': [OWN, (scene) => scene.openRound(), PLAYERS],
  'POST /games': [
    IF_CONNECTED,
    ({ owner }) => ({ body: { mode: 'guess', partnerId: owner.id } }),
    PLAYERS,
  ],
  'GET /games/{id}': [IF_PART_OF_IT, (scene) => scene.openRound(), PLAYERS],
  'POST /games/{id}/guesses': [
    IF_PART_OF_IT,
    async (scene) => {
      const round = await scene.openRound();
      return { id: round.id, body: { guesses: guessesFor(round, 3) } };
    },
    PLAYERS,
  ],
  'POST /games/{id}/reveal': [IF_PART_OF_IT, (scene) => scene.guessedRound(), PLAYERS],
  'POST /games/{id}/seen': [IF_PART_OF_IT, (scene) => scene.guessedRound(), PLAYERS],
  'POST /games/{id}/answers': [
    IF_PART_OF_IT,
    also((scene) => scene.ask(), { body: { customAnswer: 'So.' } }),
  ],
  'GET /users/{id}/guess-record': [IF_CONNECTED, ofOwner, PLAYERS],
  'POST /users/{id}/nudge': [IF_CONNECTED, ofOwner],

  'GET /feed': [OWN, ofPost],
  'GET /users/{id}/posts': [IF_VISIBLE, ofOwner],
  'POST /posts': [OWN, withBody({ text: 'Hello', audience: 'public' })],
  'GET /posts/{id}': [IF_PART_OF_IT, ofPost],
  'PATCH /posts/{id}': [AUTHOR_ONLY, also(ofPost, { body: { text: 'Mine now' } })],
  'DELETE /posts/{id}': [AUTHOR_ONLY, ofPost],
  'PUT /posts/{id}/hide': [IF_PART_OF_IT, ofPost],
  'DELETE /posts/{id}/hide': [IF_PART_OF_IT, ofPost],
  'PUT /posts/{id}/reactions/{kind}': [IF_PART_OF_IT, ofPost],
  'DELETE /posts/{id}/reactions/{kind}': [IF_PART_OF_IT, ofPost],
  'GET /posts/{id}/reactions': [IF_PART_OF_IT, also(ofPost, { query: '?kind=heart' })],
  'GET /posts/{id}/comments': [IF_PART_OF_IT, ofPost],
  'POST /posts/{id}/comments': [IF_PART_OF_IT, also(ofPost, { body: { text: 'Nice' } })],
  'DELETE /comments/{id}': [AUTHOR_ONLY, (scene) => scene.comment()],
  'GET /garden': [OWN],

  'GET /conversations': [OWN],
  'GET /conversations/{id}': [KEPT_AFTER_BLOCK, ofConversation],
  'GET /conversations/{id}/messages': [KEPT_AFTER_BLOCK, ofConversation],
  'POST /conversations/{id}/messages': [
    FROZEN_BY_BLOCK,
    also(ofConversation, { body: { clientId: 'one', text: 'Hi' } }),
  ],
  'PUT /conversations/{id}/read': [
    KEPT_AFTER_BLOCK,
    async (scene) => ({
      id: scene.conversationId,
      body: { messageId: (await scene.message()).id },
    }),
  ],

  'GET /notifications': [OWN],
  'GET /notifications/{id}': [
    IF_PART_OF_IT,
    async ({ owner, friend, conversationId }) => {
      await sendMessage(owner, conversationId, 'Hello');
      return (await friend.get('/notifications')).items[0];
    },
  ],
  'PUT /notifications/seen': [OWN, withBody({ upTo: '2030-01-01T00:00:00.000Z' })],
  'POST /notifications/test': [OWN, withBody({})],
  'GET /unread': [OWN],
  'POST /devices': [OWN, withBody({ pushToken: 'token', platform: 'ios' })],

  'POST /reports': [
    IF_PART_OF_IT,
    async (scene) => ({
      body: { targetType: 'post', targetId: (await scene.post()).id, reason: 'spam' },
    }),
  ],
  'GET /moderation/reports': [MODERATORS],
  'GET /moderation/decisions': [MODERATORS],
  'POST /moderation/decisions': [
    MODERATORS,
    ({ owner }) => ({ body: { targetType: 'user', targetId: owner.id, action: 'suspend' } }),
  ],
  'GET /moderation/suspensions': [MODERATORS],
  'DELETE /moderation/suspensions/{userId}': [MODERATORS, ofOwner],
};

/* The same for the socket, where 4403 and 4401 are the codes that it is closed with. */
const receipt = async (scene) => ({
  conversationId: scene.conversationId,
  messageId: (await scene.message()).id,
});

export const EVENTS = {
  'message:send': [
    '404 ok 403 4403 4401 4401',
    ({ conversationId }) => ({ conversationId, clientId: 'one', text: 'Hi' }),
  ],
  'message:delivered': ['404 ok ok 4403 4401 4401', receipt],
  'message:read': ['404 ok ok 4403 4401 4401', receipt],
  typing: ['404 ok 403 4403 4401 4401', ({ conversationId }) => ({ conversationId })],
  'post:watch': [
    '404 ok 404 4403 4401 4401',
    async (scene) => ({ postId: (await scene.post()).id }),
  ],
};
