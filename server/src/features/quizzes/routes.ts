import { upgradeWebSocket } from '@hono/node-server';
import { createRoute } from '@hono/zod-openapi';
import type { Context } from 'hono';
import type { WSEvents } from 'hono/ws';
import type { Dependencies } from '../../platform/dependencies.ts';
import { guestAccess, memberAccess } from '../../platform/http/access.ts';
import { createPageSchema, TimeCursorQuery } from '../../platform/http/pagination.ts';
import {
  type AppEnv,
  createRouter,
  emptyResponses,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { IdParams } from '../../platform/http/schemas.ts';
import { joinQuiz } from './join-quiz.ts';
import { ClientMessage, ServerMessage } from './live/messages.ts';
import { QuizConnection } from './live/quiz-connection.ts';
import { createQuizClosedError } from './load-quiz.ts';
import { findNextQuiz, getQuiz, listQuizzes } from './quiz-queries.ts';
import { NextQuiz, QuizDetail, QuizSummary } from './schemas.ts';

function createSocketEvents(dependencies: Dependencies): WSEvents {
  let connection: QuizConnection | undefined;
  return {
    onOpen: (_event, socket) => (connection = new QuizConnection(dependencies, socket)),
    onMessage: event => connection?.receiveFrame(event.data),
    onClose: () => connection?.dispose(),
  };
}

export const quizRoutes = createRouter();

// OpenAPI cannot describe a socket, but the app's types are generated from these components.
quizRoutes.openAPIRegistry.register('QuizClientMessage', ClientMessage);
quizRoutes.openAPIRegistry.register('QuizServerMessage', ServerMessage);

quizRoutes.get(
  '/quiz/live',
  upgradeWebSocket((context: Context<AppEnv>) => createSocketEvents(context.var.dependencies))
);

quizRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/quizzes',
    summary: 'List the finished and cancelled quizzes',
    request: { query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(QuizSummary)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { cursor } = context.req.valid('query');
    return context.json(await listQuizzes(dependencies, viewer?.id, 'past', cursor), 200);
  }
);

quizRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/quiz/next',
    summary: 'Get the quiz that is live or starts first',
    responses: describeJsonResponses(NextQuiz),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json({ quiz: await findNextQuiz(dependencies, viewer?.id) }, 200);
  }
);

quizRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/quizzes/{id}',
    summary: "Get a quiz with its top scores and the viewer's result",
    request: { params: IdParams },
    responses: describeJsonResponses(QuizDetail),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(
      await getQuiz(dependencies, viewer?.id, context.req.valid('param').id),
      200
    );
  }
);

quizRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'post',
    path: '/quizzes/{id}/players',
    summary: 'Join a quiz',
    request: { params: IdParams },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    if (!(await joinQuiz(dependencies, viewer.id, id))) throw createQuizClosedError(id);
    return context.body(null, 204);
  }
);
