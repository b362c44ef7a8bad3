import { eq } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { createNotifications } from '../../core/notifications/create-notification.ts';
import { quizzes } from '../../platform/database/schema/quizzes.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createQuizClosedError, isDecided, loadQuiz, lockQuiz } from './load-quiz.ts';
import { getPhase } from './quiz-rules.ts';
import { isPlayer, lockPlayers, scoreQuizMission } from './settle-players.ts';

export function cancelQuiz(
  { database, clock }: Dependencies,
  staffId: string,
  quizId: string,
  reason: string
): Promise<void> {
  return database.transaction(async transaction => {
    await lockPlayers(transaction, quizId);
    await lockQuiz(transaction, quizId, 'no key update');
    const quiz = await loadQuiz(transaction, quizId);
    const now = clock.now();
    if (isDecided(quiz) || getPhase(quiz, now).name === 'ended')
      throw createQuizClosedError(quizId);

    await transaction.update(quizzes).set({ cancelReason: reason }).where(eq(quizzes.id, quizId));
    await scoreQuizMission(transaction, quiz, now);
    await createNotifications(
      transaction,
      isPlayer(quizId),
      { type: 'quiz_cancelled', targetId: quizId, subject: quiz.title, detail: reason },
      now
    );
    await recordStaffAction(
      transaction,
      { staffId, action: 'quiz_cancelled', targetId: quizId, subject: quiz.title, reason },
      now
    );
  });
}
