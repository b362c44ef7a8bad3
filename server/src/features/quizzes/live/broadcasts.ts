import { eq } from 'drizzle-orm';
import { isUnblocked } from '../../../core/visibility/predicates.ts';
import { quizAnswers, quizPlayers } from '../../../platform/database/schema/quizzes.ts';
import type { Dependencies } from '../../../platform/dependencies.ts';
import type { Question, Quiz } from '../load-quiz.ts';
import { listTopScores } from '../quiz-queries.ts';
import { getQuestionTimes, type Phase } from '../quiz-rules.ts';
import { listStandings } from '../standings.ts';
import { encodeMessage, type ServerMessage } from './messages.ts';

type QuestionFields = Omit<Extract<ServerMessage, { type: 'question' }>, 'type'>;

/** Returns the frame that tells one player the state of the quiz. */
export type FrameEncoder = (userId: string) => string;

interface Broadcast {
  /** Changes exactly when the players need a new frame. */
  key: string;
  loadEncoder(): FrameEncoder | Promise<FrameEncoder>;
}

function createSharedBroadcast(message: ServerMessage): Broadcast {
  const frame = encodeMessage(message);
  return { key: frame, loadEncoder: () => () => frame };
}

function getQuestionFields(quiz: Quiz, { id, text, options, sortIndex }: Question): QuestionFields {
  const { startsAt, endsAt } = getQuestionTimes(quiz, sortIndex);
  return {
    id,
    text,
    options,
    index: sortIndex,
    questionCount: quiz.questionCount,
    startsAt,
    endsAt,
  };
}

function indexByUserId<Row extends { userId: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.userId, row]));
}

async function loadResultEncoder(
  { database }: Dependencies,
  quiz: Quiz,
  question: Question
): Promise<FrameEncoder> {
  const [answers, standings] = await Promise.all([
    database
      .select({ userId: quizAnswers.userId, choice: quizAnswers.choice, score: quizAnswers.score })
      .from(quizAnswers)
      .where(eq(quizAnswers.questionId, question.id)),
    listStandings(database, quiz, question.sortIndex + 1),
  ]);
  const answersByUserId = indexByUserId(answers);
  const standingsByUserId = indexByUserId(standings);
  const sharedFields = {
    ...getQuestionFields(quiz, question),
    correctOptionIndex: question.correctOptionIndex,
    answerCounts: question.options.map(
      (_option, index) => answers.filter(({ choice }) => choice === index).length
    ),
    nextAt: getQuestionTimes(quiz, question.sortIndex).nextAt,
  };

  return userId =>
    encodeMessage({
      type: 'result',
      ...sharedFields,
      choice: answersByUserId.get(userId)?.choice ?? null,
      score: answersByUserId.get(userId)?.score ?? 0,
      totalScore: standingsByUserId.get(userId)?.score ?? 0,
      rank: standingsByUserId.get(userId)?.rank ?? null,
    });
}

async function loadChampionEncoder(dependencies: Dependencies, quiz: Quiz): Promise<FrameEncoder> {
  const [champion] = await listTopScores(dependencies, undefined, quiz);
  const players = await dependencies.database
    .select({
      userId: quizPlayers.userId,
      rank: quizPlayers.rank,
      score: quizPlayers.score,
      canSeeChampion: isUnblocked(champion?.member?.id, quizPlayers.userId),
    })
    .from(quizPlayers)
    .where(eq(quizPlayers.quizId, quiz.id));
  const playersByUserId = indexByUserId(players);

  return userId => {
    const player = playersByUserId.get(userId);
    return encodeMessage({
      type: 'champion',
      champion: champion
        ? { score: champion.score, member: player?.canSeeChampion ? champion.member : null }
        : null,
      totalScore: player?.score ?? 0,
      rank: player?.rank ?? null,
    });
  };
}

/** A quiz whose phase is `ended` must have been finished or cancelled. */
export function getBroadcast(dependencies: Dependencies, quiz: Quiz, phase: Phase): Broadcast {
  if (quiz.cancelReason !== null) {
    return createSharedBroadcast({ type: 'cancelled', reason: quiz.cancelReason });
  }
  if (quiz.finishedAt || phase.name === 'ended') {
    return { key: 'champion', loadEncoder: () => loadChampionEncoder(dependencies, quiz) };
  }
  if (phase.name === 'waiting') {
    return createSharedBroadcast({ type: 'waiting', startsAt: quiz.startsAt });
  }

  const question = quiz.questions[phase.questionIndex];
  if (!question)
    throw new Error(`Quiz ${quiz.id} has no question at index ${phase.questionIndex}.`);
  return phase.name === 'question'
    ? createSharedBroadcast({ type: 'question', ...getQuestionFields(quiz, question) })
    : {
        key: `result:${question.id}`,
        loadEncoder: () => loadResultEncoder(dependencies, quiz, question),
      };
}
