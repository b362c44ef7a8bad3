import { eq, or } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { addresses } from '../../platform/database/schema/addresses.ts';
import { sessions, signInCodes } from '../../platform/database/schema/auth.ts';
import { tickets } from '../../platform/database/schema/giveaways.ts';
import {
  notifications,
  notificationSettings,
} from '../../platform/database/schema/notifications.ts';
import { missionEvents, userBadges } from '../../platform/database/schema/points.ts';
import { quizAnswers, quizPlayers } from '../../platform/database/schema/quizzes.ts';
import { blocks } from '../../platform/database/schema/users.ts';

/** Deleting a session also deletes its refresh tokens and its device token. */
const PERSONAL_TABLES = [
  sessions,
  addresses,
  notifications,
  notificationSettings,
  missionEvents,
  userBadges,
  quizAnswers,
  quizPlayers,
];

export async function deletePersonalRecords(
  transaction: Transaction,
  userId: string,
  email: string
): Promise<void> {
  for (const table of PERSONAL_TABLES) {
    await transaction.delete(table).where(eq(table.userId, userId));
  }
  await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
  await transaction
    .delete(blocks)
    .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));

  // Tickets keep their indexes, so that draws still verify.
  await transaction.update(tickets).set({ userId: null }).where(eq(tickets.userId, userId));
}
