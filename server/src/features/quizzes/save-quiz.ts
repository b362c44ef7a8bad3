import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { quizQuestions, quizzes } from '../../platform/database/schema/quizzes.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { createQuizClosedError, isDecided, lockQuiz } from './load-quiz.ts';
import type { QuizInput } from './schemas.ts';

function assertFutureStart(startsAt: Date, now: Date): void {
  if (startsAt <= now) {
    throw new AppError(422, 'invalid_quiz_start', `startsAt must be after ${now.toISOString()}.`);
  }
}

async function replaceQuestions(
  transaction: Transaction,
  quizId: string,
  questions: QuizInput['questions']
): Promise<void> {
  await transaction.delete(quizQuestions).where(eq(quizQuestions.quizId, quizId));
  await transaction
    .insert(quizQuestions)
    .values(questions.map((question, sortIndex) => ({ ...question, quizId, sortIndex })));
}

export function createQuiz(
  { database, clock }: Dependencies,
  staffId: string,
  { questions, ...fields }: QuizInput
): Promise<{ id: string }> {
  return database.transaction(async transaction => {
    const now = clock.now();
    assertFutureStart(fields.startsAt, now);

    const id = randomUUID();
    await transaction.insert(quizzes).values({ id, ...fields });
    await replaceQuestions(transaction, id, questions);
    await recordStaffAction(
      transaction,
      { staffId, action: 'quiz_created', targetId: id, subject: fields.title },
      now
    );
    return { id };
  });
}

export function updateQuiz(
  { database, clock }: Dependencies,
  staffId: string,
  id: string,
  { questions, ...fields }: QuizInput
): Promise<void> {
  return database.transaction(async transaction => {
    const quiz = await lockQuiz(transaction, id, 'no key update');
    const now = clock.now();
    if (isDecided(quiz)) throw createQuizClosedError(id);
    if (quiz.startsAt <= now) throw new AppError(409, 'quiz_started', `Quiz ${id} has started.`);
    assertFutureStart(fields.startsAt, now);

    await transaction.update(quizzes).set(fields).where(eq(quizzes.id, id));
    await replaceQuestions(transaction, id, questions);
    await recordStaffAction(
      transaction,
      { staffId, action: 'quiz_updated', targetId: id, subject: fields.title },
      now
    );
  });
}
