import type {
  AlertCategory,
  NotificationType,
} from '../../platform/database/schema/notifications.ts';

/** The setting that silences a type's alert. A type without a category always alerts. */
export const categoryByType: Partial<Record<NotificationType, AlertCategory>> = {
  entry_approved: 'entry_reviews',
  entry_rejected: 'entry_reviews',
  contest_opened: 'new_contests',
  giveaway_opened: 'new_giveaways',
  contest_won: 'wins',
  giveaway_won: 'wins',
  monthly_won: 'wins',
  quiz_won: 'wins',
  delivery_shipped: 'deliveries',
  delivery_cancelled: 'deliveries',
};
