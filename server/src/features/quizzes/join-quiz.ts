import { quizPlayers } from '../../platform/database/schema/quizzes.ts';
import { lockParticipant } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { isDecided, lockQuiz } from './load-quiz.ts';

/** Idempotent, and allowed after the start. Resolves to false for a finished or cancelled quiz. */
export function joinQuiz(
  { database }: Dependencies,
  userId: string,
  quizId: string
): Promise<boolean> {
  return database.transaction(async transaction => {
    await lockParticipant(transaction, userId);
    if (isDecided(await lockQuiz(transaction, quizId, 'share'))) return false;
    await transaction.insert(quizPlayers).values({ quizId, userId }).onConflictDoNothing();
    return true;
  });
}
