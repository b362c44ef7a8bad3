import { eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../platform/database/client.ts';
import { quizQuestions, quizzes } from '../../platform/database/schema/quizzes.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';

type QuizRow = typeof quizzes.$inferSelect;

export type Question = typeof quizQuestions.$inferSelect;

/** Holds the correct options, so it is never sent to a player as it is. */
export interface Quiz extends QuizRow {
  questions: Question[];
  questionCount: number;
}

/** Neither finished nor cancelled. Matches `quizzes_undecided_index`. */
export const isUndecided = sql<boolean>`(${quizzes.finishedAt} is null and ${quizzes.cancelReason} is null)`;

export async function loadQuiz(database: Queryable, quizId: string): Promise<Quiz> {
  const rows = await database
    .select({ quiz: quizzes, question: quizQuestions })
    .from(quizzes)
    .innerJoin(quizQuestions, eq(quizQuestions.quizId, quizzes.id))
    .where(eq(quizzes.id, quizId))
    .orderBy(quizQuestions.sortIndex);
  if (!rows[0]) throw createNotFoundError('Quiz', quizId);
  return { ...rows[0].quiz, questions: rows.map(row => row.question), questionCount: rows.length };
}

/** Joins take a shared lock, so that they exclude staff changes and the finish but not each other. */
export async function lockQuiz(
  transaction: Transaction,
  quizId: string,
  strength: 'share' | 'no key update'
): Promise<QuizRow> {
  const [quiz] = await transaction
    .select()
    .from(quizzes)
    .where(eq(quizzes.id, quizId))
    .for(strength);
  if (!quiz) throw createNotFoundError('Quiz', quizId);
  return quiz;
}

export function isDecided({ finishedAt, cancelReason }: QuizRow): boolean {
  return finishedAt !== null || cancelReason !== null;
}

export function createQuizClosedError(quizId: string): AppError {
  return new AppError(409, 'quiz_closed', `Quiz ${quizId} has ended or is cancelled.`);
}
