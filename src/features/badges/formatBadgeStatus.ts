import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n/i18n';

/** "Earned", or the progress such as "12 / 30". */
export function formatBadgeStatus({ earnedAt, progress, target }: Schemas['Badge']): string {
  return earnedAt ? i18n.t('badges:earned') : i18n.t('badges:progress', { progress, target });
}
