import { and, eq, lte, sql } from 'drizzle-orm';
import { awardBadges } from '../../core/badges/award-badges.ts';
import { createLedgerEntry } from '../../core/ledger/create-ledger-entry.ts';
import { createNotification } from '../../core/notifications/create-notification.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { quizPlayers, quizzes } from '../../platform/database/schema/quizzes.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { isDecided, isUndecided, loadQuiz, lockQuiz, type Quiz } from './load-quiz.ts';
import { CHAMPION_REWARD, getPhase, TOP_SCORE_COUNT } from './quiz-rules.ts';
import { lockPlayers, scoreQuizMission } from './settle-players.ts';
import { listStandings, type Standing } from './standings.ts';

/** An upsert finds each row by its key. The plan of a joined UPDATE is quadratic for a new quiz id. */
async function storeStandings(
  transaction: Transaction,
  quizId: string,
  standings: Standing[]
): Promise<void> {
  await transaction.execute(sql`
    insert into ${quizPlayers} (quiz_id, user_id, rank, score, correct_count)
    select ${quizId}, * from json_to_recordset(${JSON.stringify(standings)})
      as standing ("userId" uuid, rank int, score int, "correctCount" int)
    on conflict (quiz_id, user_id) do update
    set rank = excluded.rank, score = excluded.score, correct_count = excluded.correct_count
  `);
}

async function rewardChampion(
  transaction: Transaction,
  userId: string,
  { id, title }: Quiz,
  now: Date
): Promise<void> {
  await createLedgerEntry(
    transaction,
    { userId, delta: CHAMPION_REWARD, reason: 'quiz', referenceKey: id },
    now
  );
  await awardBadges(transaction, userId, ['arena_champion'], now);
  await createNotification(
    transaction,
    userId,
    { type: 'quiz_won', targetId: id, subject: title },
    now
  );
}

/** Call it once the timeline has ended. Only the first of any number of calls has an effect. */
export function finishQuiz({ database, clock }: Dependencies, quiz: Quiz): Promise<void> {
  return database.transaction(async transaction => {
    await lockPlayers(transaction, quiz.id);
    if (isDecided(await lockQuiz(transaction, quiz.id, 'no key update'))) return;

    const now = clock.now();
    const standings = await listStandings(transaction, quiz, quiz.questionCount);
    const leaders = standings.slice(0, TOP_SCORE_COUNT).filter(({ score }) => score > 0);
    const championId = leaders[0]?.userId;
    await storeStandings(transaction, quiz.id, standings);
    await transaction
      .update(quizzes)
      .set({
        finishedAt: now,
        championId,
        finalPlayerCount: standings.length,
        topScores: leaders.map(({ score }) => score),
      })
      .where(eq(quizzes.id, quiz.id));

    await scoreQuizMission(transaction, quiz, now);
    if (championId) await rewardChampion(transaction, championId, quiz, now);
  });
}

/** Covers a quiz that ended while no player was connected, or no process ran. */
export async function finishDueQuizzes(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const startedQuizzes = await database
    .select({ id: quizzes.id })
    .from(quizzes)
    .where(and(isUndecided, lte(quizzes.startsAt, clock.now())));
  for (const { id } of startedQuizzes) {
    const quiz = await loadQuiz(database, id);
    if (getPhase(quiz, clock.now()).name === 'ended') await finishQuiz(dependencies, quiz);
  }
}
