import { addHours, addMilliseconds, subHours, subMinutes } from 'date-fns';
import { scoreSubmission, storeAnswers } from '../../src/features/quizzes/answers.ts';
import { finishQuiz } from '../../src/features/quizzes/finish-due-quizzes.ts';
import { joinQuiz } from '../../src/features/quizzes/join-quiz.ts';
import { loadQuiz, type Quiz } from '../../src/features/quizzes/load-quiz.ts';
import { getQuestionTimes, OPTION_COUNT } from '../../src/features/quizzes/quiz-rules.ts';
import { createQuiz as saveQuiz } from '../../src/features/quizzes/save-quiz.ts';
import type { QuizInput } from '../../src/features/quizzes/schemas.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';
import { createFakeClock } from '../fake-clock.ts';
import { createStaff } from './users.ts';

const DEFAULT_QUESTIONS = [
  {
    text: 'Which switch type has no bump and no click?',
    options: ['Tactile', 'Linear', 'Clicky', 'Buckling spring'],
    correctOptionIndex: 1,
  },
  {
    text: 'Which panel type has no backlight?',
    options: ['IPS', 'VA', 'OLED', 'TN'],
    correctOptionIndex: 2,
  },
];

type QuizOptions = Partial<QuizInput> & { staffId?: string };

/** Two 15-second questions in an hour, unless `options` say otherwise. `startsAt` may be past. */
export async function createQuiz(
  dependencies: Dependencies,
  { staffId, ...options }: QuizOptions = {}
): Promise<Quiz> {
  const now = dependencies.clock.now();
  const input = {
    title: 'Keyboard night',
    rulesMd: 'Answer **quickly** to score more.',
    startsAt: addHours(now, 1),
    questionSeconds: 15,
    questions: DEFAULT_QUESTIONS,
    ...options,
  };
  const clock = createFakeClock(input.startsAt > now ? now : subMinutes(input.startsAt, 1));
  const authorId = staffId ?? (await createStaff(dependencies)).id;
  const { id } = await saveQuiz({ ...dependencies, clock }, authorId, input);
  return loadQuiz(dependencies.database, id);
}

/**
 * A quiz that started an hour ago, in which `playerIds` rank in the given order. The first is the
 * champion, and each of them completes the quiz mission.
 */
export async function createFinishedQuiz(
  dependencies: Dependencies,
  { playerIds = [], ...options }: QuizOptions & { playerIds?: string[] } = {}
): Promise<Quiz> {
  const startsAt = subHours(dependencies.clock.now(), 1);
  const quiz = await createQuiz(dependencies, { startsAt, ...options });

  for (const [playerIndex, userId] of playerIds.entries()) {
    await joinQuiz(dependencies, userId, quiz.id);
    const correctCount = Math.max(1, quiz.questionCount - Math.floor(playerIndex / 3));
    const responseTimeMs = 3000 + 370 * playerIndex;
    const answers = quiz.questions.flatMap(({ id, sortIndex, correctOptionIndex }) => {
      const choice = (correctOptionIndex + (sortIndex < correctCount ? 0 : 1)) % OPTION_COUNT;
      const receivedAt = addMilliseconds(
        getQuestionTimes(quiz, sortIndex).startsAt,
        responseTimeMs
      );
      return scoreSubmission(quiz, { userId, questionId: id, choice }, receivedAt) ?? [];
    });
    await storeAnswers(dependencies.database, quiz.id, answers);
  }

  await finishQuiz(dependencies, quiz);
  return loadQuiz(dependencies.database, quiz.id);
}
