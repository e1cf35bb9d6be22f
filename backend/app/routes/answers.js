import * as z from 'zod';
import {
  answerInput,
  answerList,
  patternProfile,
  questionList,
  questionParams,
  savedAnswer,
  sharedAnswer,
} from '#core/schemas/answers.js';
import { idParams, pageOf, pageQuery } from '#core/schemas/common.js';
import { patternId } from '#core/schemas/users.js';
import { route } from '../http/route.js';
import {
  listOwnAnswers,
  listReasons,
  listSharedAnswers,
  presentPatternProfile,
  saveAnswer,
} from '../services/answers.js';
import { listQuestions, skipQuestion, upcomingQuestions } from '../services/questions.js';

export default async function answerRoutes(app) {
  const access = 'active';

  route(
    app,
    'GET /questions',
    { summary: 'List every question', access, reply: questionList },
    listQuestions,
  );

  route(
    app,
    'GET /questions/next',
    { summary: 'List your next questions, in order', access, reply: questionList },
    async (ctx) => ({ items: await upcomingQuestions(ctx, ctx.viewer) }),
  );

  route(
    app,
    'PUT /skips/:questionId',
    { summary: 'Send a question to the back', access, params: questionParams },
    (ctx, { params }) => skipQuestion(ctx, params.questionId),
  );

  route(
    app,
    'PUT /answers/:questionId',
    {
      summary: "Answer a question, or change an answer's privacy",
      access,
      params: questionParams,
      body: answerInput,
      reply: savedAnswer,
    },
    (ctx, { params, body }) => saveAnswer(ctx, params.questionId, body),
  );

  route(
    app,
    'GET /answers',
    { summary: 'List all your answers', access, reply: answerList },
    listOwnAnswers,
  );

  route(
    app,
    'GET /users/:id/answers',
    {
      summary: 'List the answers that a connection shows',
      params: idParams,
      query: pageQuery,
      reply: pageOf(sharedAnswer),
    },
    (ctx, { params, query }) => listSharedAnswers(ctx, params.id, query.cursor),
  );

  route(
    app,
    'GET /pattern-profile',
    { summary: 'Read your pattern scores', access, reply: patternProfile },
    ({ viewer }) => presentPatternProfile(viewer),
  );

  route(
    app,
    'GET /pattern-profile/reasons/:patternId',
    {
      summary: 'List your answers that counted most for a pattern',
      access,
      params: z.object({ patternId }),
      reply: answerList,
    },
    (ctx, { params }) => listReasons(ctx, params.patternId),
  );
}
