import { and, eq, getTableColumns, inArray, isNotNull, ne, or } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../platform/database/client.ts';
import { addresses } from '../../platform/database/schema/addresses.ts';
import { auditLog } from '../../platform/database/schema/audit-log.ts';
import { sessions } from '../../platform/database/schema/auth.ts';
import { contestResults, contests, entries } from '../../platform/database/schema/contests.ts';
import { gifts, redemptions } from '../../platform/database/schema/gifts.ts';
import { tickets } from '../../platform/database/schema/giveaways.ts';
import {
  deviceTokens,
  notifications,
  notificationSettings,
} from '../../platform/database/schema/notifications.ts';
import { ledgerEntries, missionEvents, userBadges } from '../../platform/database/schema/points.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';
import {
  quizAnswers,
  quizPlayers,
  quizQuestions,
  quizzes,
} from '../../platform/database/schema/quizzes.ts';
import { reports } from '../../platform/database/schema/reports.ts';
import { gearItems, hearts, setupPhotos, setups } from '../../platform/database/schema/setups.ts';
import { blocks } from '../../platform/database/schema/users.ts';

type RecordQuery = PromiseLike<Record<string, unknown>[]>;

/**
 * One query per section of the export. Who blocked or reported the member, and which staff
 * account acted on them, is other people's data and is left out.
 */
export function createRecordQueries(
  transaction: Transaction,
  userId: string
): Record<string, RecordQuery> {
  const selectOwnRows = (table: PgTable, ownerColumn: PgColumn): RecordQuery =>
    transaction.select().from(table).where(eq(ownerColumn, userId));
  const setupIds = transaction
    .select({ id: setups.id })
    .from(setups)
    .where(eq(setups.userId, userId));
  const { action, subject, reason, createdAt } = auditLog;

  return {
    setups: selectOwnRows(setups, setups.userId),
    setupPhotos: transaction
      .select()
      .from(setupPhotos)
      .where(inArray(setupPhotos.setupId, setupIds)),
    gearItems: transaction.select().from(gearItems).where(inArray(gearItems.setupId, setupIds)),
    hearts: selectOwnRows(hearts, hearts.userId),
    entries: transaction
      .select({ ...getTableColumns(entries), contest: contests.title, rank: contestResults.rank })
      .from(entries)
      .innerJoin(contests, eq(contests.id, entries.contestId))
      .leftJoin(contestResults, eq(contestResults.entryId, entries.id))
      .where(eq(entries.userId, userId)),
    addresses: selectOwnRows(addresses, addresses.userId),
    redemptions: transaction
      .select({ ...getTableColumns(redemptions), gift: gifts.name })
      .from(redemptions)
      .innerJoin(gifts, eq(gifts.id, redemptions.giftId))
      .where(eq(redemptions.userId, userId)),
    prizes: selectOwnRows(prizes, prizes.userId),
    ledgerEntries: selectOwnRows(ledgerEntries, ledgerEntries.userId),
    missionEvents: selectOwnRows(missionEvents, missionEvents.userId),
    badges: selectOwnRows(userBadges, userBadges.userId),
    tickets: selectOwnRows(tickets, tickets.userId),
    joinedQuizzes: selectOwnRows(quizPlayers, quizPlayers.userId),
    // A score from a running quiz would reveal the correct option before its result.
    quizAnswers: transaction
      .select({ ...getTableColumns(quizAnswers), quiz: quizzes.title, text: quizQuestions.text })
      .from(quizAnswers)
      .innerJoin(quizQuestions, eq(quizQuestions.id, quizAnswers.questionId))
      .innerJoin(quizzes, eq(quizzes.id, quizQuestions.quizId))
      .where(
        and(
          eq(quizAnswers.userId, userId),
          or(isNotNull(quizzes.finishedAt), isNotNull(quizzes.cancelReason))
        )
      ),
    wonQuizzes: transaction
      .select({ id: quizzes.id, title: quizzes.title })
      .from(quizzes)
      .where(eq(quizzes.championId, userId)),
    blocks: selectOwnRows(blocks, blocks.blockerId),
    reports: selectOwnRows(reports, reports.reporterId),
    staffDecisions: transaction
      .select({ action, subject, reason, createdAt })
      .from(auditLog)
      .where(and(eq(auditLog.memberId, userId), ne(action, 'report_dismissed'))),
    actionsAsStaff: transaction
      .select({ action, createdAt })
      .from(auditLog)
      .where(eq(auditLog.staffId, userId)),
    notifications: selectOwnRows(notifications, notifications.userId),
    notificationSettings: selectOwnRows(notificationSettings, notificationSettings.userId),
    sessions: transaction
      .select({
        expiresAt: sessions.expiresAt,
        platform: deviceTokens.platform,
        pushId: deviceTokens.pushId,
      })
      .from(sessions)
      .leftJoin(deviceTokens, eq(deviceTokens.sessionId, sessions.id))
      .where(eq(sessions.userId, userId)),
  };
}
