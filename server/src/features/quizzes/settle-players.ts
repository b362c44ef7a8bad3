import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { recordGroupActivity } from '../../core/missions/record-activity.ts';
import { isEligibleMember } from '../../core/visibility/predicates.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { quizAnswers, quizPlayers } from '../../platform/database/schema/quizzes.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Quiz } from './load-quiz.ts';

/** A condition on `users`. */
export function isPlayer(quizId: string): SQL {
  return sql`${users.id} in (select ${quizPlayers.userId} from ${quizPlayers} where ${quizPlayers.quizId} = ${quizId})`;
}

/** Takes the locks of `lockUsers`, without sending thousands of ids or reading whole rows. */
export async function lockPlayers(transaction: Transaction, quizId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(isPlayer(quizId))
    .orderBy(users.id)
    .for('no key update');
}

/** Runs once, when the quiz ends, so that storing an answer never waits for a member's lock. */
export async function scoreQuizMission(
  transaction: Transaction,
  quiz: Quiz,
  now: Date
): Promise<void> {
  const questionIds = quiz.questions.map(question => question.id);
  const respondents = await transaction
    .selectDistinct({ id: users.id })
    .from(quizAnswers)
    .innerJoin(users, eq(users.id, quizAnswers.userId))
    .where(and(inArray(quizAnswers.questionId, questionIds), isEligibleMember));
  await recordGroupActivity(
    transaction,
    {
      userIds: respondents.map(respondent => respondent.id),
      type: 'quiz_answered',
      subjectId: quiz.id,
      occurredAt: quiz.startsAt,
    },
    now
  );
}
