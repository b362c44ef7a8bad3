import { and, eq, inArray } from 'drizzle-orm';
import { quizAnswers } from '../../../platform/database/schema/quizzes.ts';
import type { Dependencies } from '../../../platform/dependencies.ts';
import type { Quiz } from '../load-quiz.ts';
import { getQuestionTimes } from '../quiz-rules.ts';
import type { ServerMessage } from './messages.ts';

/** Restores a player's answer and total, without revealing how the open question was scored. */
export async function loadJoinedMessage(
  { database, clock }: Dependencies,
  quiz: Quiz,
  userId: string
): Promise<ServerMessage> {
  const questionIds = quiz.questions.map(question => question.id);
  const answers = await database
    .select()
    .from(quizAnswers)
    .where(and(eq(quizAnswers.userId, userId), inArray(quizAnswers.questionId, questionIds)));

  let totalScore = 0;
  let lastAnswer = null;
  for (const { id, sortIndex } of quiz.questions) {
    const answer = answers.find(({ questionId }) => questionId === id);
    if (!answer) continue;
    lastAnswer = { questionId: id, choice: answer.choice };
    if (getQuestionTimes(quiz, sortIndex).resultAt <= clock.now()) totalScore += answer.score;
  }
  return { type: 'joined', totalScore, lastAnswer };
}
