import { and, eq, sql } from 'drizzle-orm';
import { isEligibleMember } from '../../core/visibility/predicates.ts';
import type { Database } from '../../platform/database/client.ts';
import { quizAnswers, quizzes } from '../../platform/database/schema/quizzes.ts';
import { users } from '../../platform/database/schema/users.ts';
import { isUndecided, type Quiz } from './load-quiz.ts';
import { getCorrectAnswerScore, getQuestionTimes } from './quiz-rules.ts';

export type Answer = typeof quizAnswers.$inferSelect;

export type Submission = Pick<Answer, 'userId' | 'questionId' | 'choice'>;

/** Returns null when the question is not open at `receivedAt`. */
export function scoreSubmission(
  quiz: Quiz,
  submission: Submission,
  receivedAt: Date
): Answer | null {
  const question = quiz.questions.find(({ id }) => id === submission.questionId);
  if (!question) return null;
  const { startsAt, endsAt } = getQuestionTimes(quiz, question.sortIndex);
  if (receivedAt < startsAt || receivedAt >= endsAt) return null;

  const responseTimeMs = receivedAt.getTime() - startsAt.getTime();
  const isCorrect = submission.choice === question.correctOptionIndex;
  const score = isCorrect ? getCorrectAnswerScore(responseTimeMs, quiz.questionSeconds) : 0;
  return { ...submission, responseTimeMs, score };
}

/**
 * Commits `answers`, keeping each player's first. Resolves to the stored choice for each of them:
 * null when the player is no longer eligible or the quiz is decided.
 */
export async function storeAnswers(
  database: Database,
  quizId: string,
  answers: Answer[]
): Promise<(number | null)[]> {
  const batch = sql`json_to_recordset(${JSON.stringify(answers.map((answer, index) => ({ ...answer, index })))})
    as batch (index int, "questionId" uuid, "userId" uuid, choice int, "responseTimeMs" int, score int)`;
  // The fixed order prevents a deadlock between two processes that hold the same players' answers.
  await database.execute(sql`
    insert into ${quizAnswers} (question_id, user_id, choice, response_time_ms, score)
    select "questionId", "userId", choice, "responseTimeMs", score from ${batch}
    where (select ${isEligibleMember} from ${users} where ${users.id} = "userId")
      and (select ${isUndecided} from ${quizzes} where ${quizzes.id} = ${quizId})
    order by "userId", "questionId", index
    on conflict do nothing
  `);
  // A second statement also sees an earlier answer that another process has just committed.
  const isSameKey = and(
    eq(quizAnswers.questionId, sql`"questionId"`),
    eq(quizAnswers.userId, sql`"userId"`)
  );
  const { rows } = await database.execute<{ choice: number | null }>(sql`
    select (select ${quizAnswers.choice} from ${quizAnswers} where ${isSameKey}) as choice
    from ${batch} order by index
  `);
  return rows.map(row => row.choice);
}
