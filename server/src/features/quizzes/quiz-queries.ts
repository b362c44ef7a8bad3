import { and, eq, lte, not, type SQL, sql } from 'drizzle-orm';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import { isMemberVisible } from '../../core/visibility/predicates.ts';
import { quizPlayers, quizQuestions, quizzes } from '../../platform/database/schema/quizzes.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createNotFoundError } from '../../platform/errors.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
  type TimeCursor,
} from '../../platform/http/pagination.ts';
import { isUndecided, loadQuiz } from './load-quiz.ts';
import { CHAMPION_REWARD } from './quiz-rules.ts';
import type { QuizDetail, QuizSummary, StaffQuiz, TopScore } from './schemas.ts';

type QuizRow = typeof quizzes.$inferSelect;

function getState(
  { cancelReason, finishedAt, startsAt }: QuizRow,
  now: Date
): QuizSummary['state'] {
  if (cancelReason !== null) return 'cancelled';
  if (finishedAt) return 'done';
  return now < startsAt ? 'scheduled' : 'live';
}

async function selectQuizzes(
  { database, clock }: Dependencies,
  viewerId: string | undefined,
  {
    condition,
    order = [],
    limit = 1,
  }: { condition: SQL | undefined; order?: SQL[]; limit?: number }
): Promise<{ quiz: QuizRow; summary: QuizSummary }[]> {
  const rows = await database
    .select({
      quiz: quizzes,
      questionCount: database.$count(quizQuestions, eq(quizQuestions.quizId, quizzes.id)),
      playerCount: sql<number>`coalesce(${quizzes.finalPlayerCount}, ${database.$count(quizPlayers, eq(quizPlayers.quizId, quizzes.id))})::int`,
      player: quizPlayers,
    })
    .from(quizzes)
    .leftJoin(
      quizPlayers,
      and(
        eq(quizPlayers.quizId, quizzes.id),
        viewerId ? eq(quizPlayers.userId, viewerId) : sql`false`
      )
    )
    .where(condition)
    .orderBy(...order)
    .limit(limit);

  return rows.map(({ quiz, player, ...counts }) => ({
    quiz,
    summary: {
      ...counts,
      id: quiz.id,
      title: quiz.title,
      state: getState(quiz, clock.now()),
      startsAt: quiz.startsAt,
      questionSeconds: quiz.questionSeconds,
      championReward: CHAMPION_REWARD,
      cancelReason: quiz.cancelReason,
      hasJoined: player !== null,
      ownResult: player?.rank
        ? { rank: player.rank, score: player.score ?? 0, correctCount: player.correctCount ?? 0 }
        : null,
    },
  }));
}

export async function listTopScores(
  dependencies: Dependencies,
  viewerId: string | undefined,
  { id, topScores }: QuizRow
): Promise<TopScore[]> {
  if (!topScores) return [];
  const visibleRows = await dependencies.database
    .select({ rank: quizPlayers.rank, member: memberColumns })
    .from(quizPlayers)
    .innerJoin(users, eq(users.id, quizPlayers.userId))
    .where(
      and(
        eq(quizPlayers.quizId, id),
        lte(quizPlayers.rank, topScores.length),
        isMemberVisible(viewerId)
      )
    );
  return topScores.map((score, index) => {
    const row = visibleRows.find(({ rank }) => rank === index + 1);
    return {
      rank: index + 1,
      score,
      member: row ? toMemberSummary(dependencies, row.member) : null,
    };
  });
}

async function findQuiz(
  dependencies: Dependencies,
  viewerId: string | undefined,
  condition: SQL
): Promise<QuizDetail | null> {
  const order = [sql`${quizzes.startsAt}, ${quizzes.id}`];
  const [row] = await selectQuizzes(dependencies, viewerId, { condition, order });
  if (!row) return null;
  const topScores = await listTopScores(dependencies, viewerId, row.quiz);
  return { ...row.summary, rulesMd: row.quiz.rulesMd, topScores };
}

/** The quiz that is live, or else the one that starts first. */
export function findNextQuiz(
  dependencies: Dependencies,
  viewerId: string | undefined
): Promise<QuizDetail | null> {
  return findQuiz(dependencies, viewerId, isUndecided);
}

export async function getQuiz(
  dependencies: Dependencies,
  viewerId: string | undefined,
  quizId: string
): Promise<QuizDetail> {
  const quiz = await findQuiz(dependencies, viewerId, eq(quizzes.id, quizId));
  if (!quiz) throw createNotFoundError('Quiz', quizId);
  return quiz;
}

export async function getStaffQuiz(dependencies: Dependencies, quizId: string): Promise<StaffQuiz> {
  const { questions } = await loadQuiz(dependencies.database, quizId);
  return {
    ...(await getQuiz(dependencies, undefined, quizId)),
    questions: questions.map(({ text, options, correctOptionIndex }) => ({
      text,
      options,
      correctOptionIndex,
    })),
  };
}

/** Latest start first. `past` means finished or cancelled. */
export async function listQuizzes(
  dependencies: Dependencies,
  viewerId: string | undefined,
  scope: 'past' | 'all',
  cursor: TimeCursor
): Promise<Page<QuizSummary>> {
  const { condition, order } = createKeyset([quizzes.startsAt, quizzes.id], 'desc', cursor);
  const rows = await selectQuizzes(dependencies, viewerId, {
    condition: and(condition, scope === 'past' ? not(isUndecided) : undefined),
    order,
    limit: PAGE_QUERY_LIMIT,
  });
  return createPage(
    rows.map(row => row.summary),
    quiz => [quiz.startsAt, quiz.id]
  );
}
