import { z } from '@hono/zod-openapi';
import { MemberSummary } from '../../core/members/member-summary.ts';
import {
  createTextSchema,
  Id,
  makeNullable,
  Timestamp,
  TimestampInput,
} from '../../platform/http/schemas.ts';
import { OPTION_COUNT } from './quiz-rules.ts';

export const MAX_QUESTION_COUNT = 20;

export const OptionIndex = z
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);

export const VisibleMember = makeNullable(MemberSummary).openapi({
  description: 'Null when blocked, suspended or deleted',
});

export const QuizSummary = z
  .object({
    id: Id,
    title: z.string(),
    state: z.enum(['scheduled', 'live', 'done', 'cancelled']),
    startsAt: Timestamp,
    questionSeconds: z.int(),
    questionCount: z.int(),
    playerCount: z.int(),
    championReward: z.int(),
    cancelReason: z.string().nullable(),
    hasJoined: z.boolean(),
    ownResult: makeNullable(z.object({ rank: z.int(), score: z.int(), correctCount: z.int() })),
  })
  .openapi('QuizSummary');

export type QuizSummary = z.infer<typeof QuizSummary>;

const TopScore = z
  .object({ rank: z.int(), score: z.int(), member: VisibleMember })
  .openapi('QuizTopScore');

export type TopScore = z.infer<typeof TopScore>;

export const QuizDetail = z
  .object({
    ...QuizSummary.shape,
    rulesMd: z.string(),
    topScores: z.array(TopScore).openapi({
      description: 'Empty until the quiz is done, and when nobody scored. Rank 1 is the champion',
    }),
  })
  .openapi('QuizDetail');

export type QuizDetail = z.infer<typeof QuizDetail>;

export const NextQuiz = z.object({ quiz: makeNullable(QuizDetail) }).openapi('NextQuiz');

export const QuizOptionInput = z.object({ text: createTextSchema(1, 80) });

const QuestionInput = z
  .object({
    text: createTextSchema(1, 200),
    options: z.array(QuizOptionInput.shape.text).length(OPTION_COUNT),
    correctOptionIndex: OptionIndex,
  })
  .openapi('QuizQuestionInput');

export const QuizInput = z
  .object({
    title: createTextSchema(1, 80),
    rulesMd: createTextSchema(1, 5000),
    startsAt: TimestampInput,
    questionSeconds: z.int().min(5).max(60).default(15),
    questions: z.array(QuestionInput).min(1).max(MAX_QUESTION_COUNT),
  })
  .openapi('QuizInput');

export type QuizInput = z.infer<typeof QuizInput>;

export const StaffQuiz = z
  .object({ ...QuizDetail.shape, questions: z.array(QuestionInput) })
  .openapi('StaffQuiz');

export type StaffQuiz = z.infer<typeof StaffQuiz>;
