import { idParams, pageOf } from '#core/schemas/common.js';
import {
  askAnswersInput,
  game,
  gameInput,
  gamesQuery,
  guessesInput,
  pairRecord,
} from '#core/schemas/games.js';
import { MINUTE } from '#core/time.js';
import { route } from '../http/route.js';
import { answerAsk, startAsk } from '../services/games/ask.js';
import { listGames, showGame } from '../services/games/games.js';
import { lockInGuesses, revealRound, startGuess } from '../services/games/guess.js';
import { nudge, showPairRecord } from '../services/games/pairs.js';
import { markSeen } from '../services/games/turns.js';

const START = { guess: startGuess, ask: startAsk };

export default async function gameRoutes(app) {
  route(
    app,
    'GET /games',
    { summary: 'List games, latest move first', query: gamesQuery, reply: pageOf(game) },
    (ctx, { query }) => listGames(ctx, query),
  );

  route(
    app,
    'POST /games',
    {
      summary: 'Start a game with a connection',
      body: gameInput,
      reply: game,
      rateLimit: { max: 20, timeWindow: MINUTE },
    },
    (ctx, { body }) => START[body.mode](ctx, body),
  );

  route(
    app,
    'GET /games/:id',
    { summary: 'Read a game', params: idParams, reply: game },
    (ctx, { params }) => showGame(ctx, params.id),
  );

  route(
    app,
    'POST /games/:id/guesses',
    { summary: 'Lock in all five guesses', params: idParams, body: guessesInput, reply: game },
    (ctx, { params, body }) => lockInGuesses(ctx, params.id, body.guesses),
  );

  route(
    app,
    'POST /games/:id/reveal',
    { summary: 'Show the guesser the marks and answers', params: idParams, reply: game },
    (ctx, { params }) => revealRound(ctx, params.id),
  );

  route(
    app,
    'POST /games/:id/answers',
    { summary: 'Answer an Ask', params: idParams, body: askAnswersInput, reply: game },
    (ctx, { params, body }) => answerAsk(ctx, params.id, body),
  );

  route(
    app,
    'POST /games/:id/seen',
    { summary: 'Be done with a result', params: idParams, reply: game },
    (ctx, { params }) => markSeen(ctx, params.id),
  );

  route(
    app,
    'GET /users/:id/guess-record',
    { summary: 'How well two connections guess each other', params: idParams, reply: pairRecord },
    (ctx, { params }) => showPairRecord(ctx, params.id),
  );

  route(
    app,
    'POST /users/:id/nudge',
    { summary: 'Ask a connection to answer more questions', params: idParams },
    (ctx, { params }) => nudge(ctx, params.id),
  );
}
