import { createRoute } from '@hono/zod-openapi';
import { staffAccess } from '../../platform/http/access.ts';
import { createPageSchema, TimeCursorQuery } from '../../platform/http/pagination.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { CreatedResource, IdParams, ReasonInput } from '../../platform/http/schemas.ts';
import { cancelQuiz } from './cancel-quiz.ts';
import { getStaffQuiz, listQuizzes } from './quiz-queries.ts';
import { createQuiz, updateQuiz } from './save-quiz.ts';
import { QuizInput, QuizOptionInput, QuizSummary, StaffQuiz } from './schemas.ts';

export const quizStaffRoutes = createRouter();

// Publishes the length limit of an option, which the app's form reads.
quizStaffRoutes.openAPIRegistry.register('QuizOptionInput', QuizOptionInput);

quizStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/quizzes',
    summary: 'List all quizzes',
    request: { query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(QuizSummary)),
  }),
  async context => {
    const { cursor } = context.req.valid('query');
    return context.json(await listQuizzes(context.var.dependencies, undefined, 'all', cursor), 200);
  }
);

quizStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/quizzes/{id}',
    summary: 'Get a quiz with its questions and correct options',
    request: { params: IdParams },
    responses: describeJsonResponses(StaffQuiz),
  }),
  async context =>
    context.json(await getStaffQuiz(context.var.dependencies, context.req.valid('param').id), 200)
);

quizStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/quizzes',
    summary: 'Schedule a quiz',
    request: { body: describeJsonBody(QuizInput) },
    responses: describeJsonResponses(CreatedResource),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(await createQuiz(dependencies, viewer.id, context.req.valid('json')), 200);
  }
);

quizStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'put',
    path: '/staff/quizzes/{id}',
    summary: 'Edit a quiz that has not started',
    request: { params: IdParams, body: describeJsonBody(QuizInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await updateQuiz(dependencies, viewer.id, id, context.req.valid('json'));
    return context.body(null, 204);
  }
);

quizStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/quizzes/{id}/cancellation',
    summary: 'Cancel a quiz and notify its players',
    request: { params: IdParams, body: describeJsonBody(ReasonInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await cancelQuiz(dependencies, viewer.id, id, context.req.valid('json').reason);
    return context.body(null, 204);
  }
);
