import { z } from '@hono/zod-openapi';
import { Id, makeNullable, Timestamp } from '../../../platform/http/schemas.ts';
import { OptionIndex, VisibleMember } from '../schemas.ts';

export const ClientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), accessToken: z.string().max(512), quizId: Id }),
  z.object({ type: z.literal('answer'), questionId: Id, choice: OptionIndex }),
]);

export type ClientMessage = z.infer<typeof ClientMessage>;

const questionShape = {
  id: Id,
  text: z.string(),
  options: z.array(z.string()),
  index: z.int(),
  questionCount: z.int(),
  startsAt: Timestamp,
  endsAt: Timestamp,
};

const standingShape = { totalScore: z.int(), rank: z.int().nullable() };

const AnswerAccepted = z.object({
  type: z.literal('answer_accepted'),
  questionId: Id,
  choice: z.int().openapi({ description: 'The stored choice, which is the first one received' }),
});

export const ServerMessage = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('joined'),
    totalScore: z.int().openapi({ description: 'Counts only questions whose result is public' }),
    lastAnswer: makeNullable(z.object({ questionId: Id, choice: z.int() })),
  }),
  z.object({ type: z.literal('heartbeat'), serverTime: Timestamp, playerCount: z.int() }),
  z.object({ type: z.literal('waiting'), startsAt: Timestamp }),
  z.object({ type: z.literal('question'), ...questionShape }).openapi('QuizQuestionMessage'),
  AnswerAccepted,
  z.object({ type: z.literal('answer_refused'), questionId: Id, score: z.literal(0) }),
  z
    .object({
      type: z.literal('result'),
      ...questionShape,
      correctOptionIndex: z.int(),
      answerCounts: z.array(z.int()),
      nextAt: Timestamp,
      choice: z.int().nullable(),
      score: z.int(),
      ...standingShape,
    })
    .openapi('QuizResultMessage'),
  z.object({
    type: z.literal('champion'),
    champion: makeNullable(z.object({ score: z.int(), member: VisibleMember })),
    ...standingShape,
  }),
  z.object({ type: z.literal('cancelled'), reason: z.string() }),
]);

export type ServerMessage = z.infer<typeof ServerMessage>;

export function encodeMessage(message: ServerMessage): string {
  return JSON.stringify(message);
}
