import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { awardBadges } from '../../core/badges/award-badges.ts';
import { updateReceivedHeartCounts } from '../../core/hearts/heart-counts.ts';
import { setContentPhotosHidden } from '../../core/media/photo-references.ts';
import { createNotification } from '../../core/notifications/create-notification.ts';
import { entries } from '../../platform/database/schema/contests.ts';
import { groupPosts } from '../../platform/database/schema/feed.ts';
import type { BadgeKey } from '../../platform/database/schema/points.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { closeReports } from './close-reports.ts';
import { getTarget } from './get-target.ts';
import type { VisibilityInput } from './schemas.ts';

const contentTables = { setup: setups, entry: entries, post: groupPosts };

/** Their progress leaves out hidden setups, so restoring a setup can complete one. */
const SETUP_BADGE_KEYS: BadgeKey[] = [
  'complete_setup',
  'multi_brand',
  'collector',
  'crowd_favourite',
];

/** Hides or restores a setup, entry or post. Hiding closes its open reports. */
export function setContentVisibility(
  { database, clock }: Dependencies,
  staffId: string,
  contentId: string,
  { type, isHidden, reason }: VisibilityInput
): Promise<void> {
  return database.transaction(async transaction => {
    const { ownerId, subject } = await getTarget(transaction, type, contentId);
    if (ownerId) await lockUsers(transaction, [ownerId]);
    const now = clock.now();
    const outcome = isHidden ? 'hidden' : 'restored';

    const table = contentTables[type];
    // Of two concurrent requests, only the first matches this condition.
    const { rowCount } = await transaction
      .update(table)
      .set({ hiddenAt: isHidden ? now : null })
      .where(
        and(eq(table.id, contentId), isHidden ? isNull(table.hiddenAt) : isNotNull(table.hiddenAt))
      );
    if (!rowCount) {
      throw new AppError(409, 'already_moderated', `Content ${contentId} is already ${outcome}.`);
    }

    await setContentPhotosHidden(transaction, contentId, isHidden);
    if (isHidden) await closeReports(transaction, [contentId], 'actioned');
    if (ownerId && type === 'setup') {
      await updateReceivedHeartCounts(transaction, [ownerId]);
      if (!isHidden) await awardBadges(transaction, ownerId, SETUP_BADGE_KEYS, now);
    }
    if (ownerId && type !== 'post') {
      await createNotification(
        transaction,
        ownerId,
        { type: `${type}_${outcome}`, targetId: contentId, subject, detail: reason },
        now
      );
    }
    await recordStaffAction(
      transaction,
      {
        staffId,
        action: `content_${outcome}`,
        targetId: contentId,
        memberId: ownerId,
        subject,
        reason,
      },
      now
    );
  });
}
