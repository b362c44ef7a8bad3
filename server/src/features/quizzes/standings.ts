import { and, eq, inArray, sql } from 'drizzle-orm';
import { isEligibleMember } from '../../core/visibility/predicates.ts';
import type { Queryable } from '../../platform/database/client.ts';
import { quizAnswers, quizPlayers } from '../../platform/database/schema/quizzes.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Quiz } from './load-quiz.ts';

export interface Standing {
  userId: string;
  rank: number;
  score: number;
  correctCount: number;
}

/** The eligible players after the first `questionCount` questions, rank 1 first. */
export async function listStandings(
  database: Queryable,
  quiz: Quiz,
  questionCount: number
): Promise<Standing[]> {
  const questionIds = quiz.questions.slice(0, questionCount).map(question => question.id);
  const ifCorrect = sql`filter (where ${quizAnswers.score} > 0)`;
  const score = sql<number>`coalesce(sum(${quizAnswers.score}), 0)::int`;
  // Wrong and missing answers count as the full window, so only correct ones leave time unused.
  const unusedTimeMs = sql`coalesce(sum(${quiz.questionSeconds * 1000} - ${quizAnswers.responseTimeMs}) ${ifCorrect}, 0)`;

  const rows = await database
    .select({
      userId: quizPlayers.userId,
      score,
      correctCount: sql<number>`(count(*) ${ifCorrect})::int`,
    })
    .from(quizPlayers)
    .innerJoin(users, eq(users.id, quizPlayers.userId))
    .leftJoin(
      quizAnswers,
      and(eq(quizAnswers.userId, quizPlayers.userId), inArray(quizAnswers.questionId, questionIds))
    )
    .where(and(eq(quizPlayers.quizId, quiz.id), isEligibleMember))
    .groupBy(quizPlayers.userId)
    .orderBy(sql`${score} desc`, sql`${unusedTimeMs} desc`, quizPlayers.userId);
  return rows.map((row, index) => ({ ...row, rank: index + 1 }));
}
