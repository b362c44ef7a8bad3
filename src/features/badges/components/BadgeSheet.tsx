import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { Text } from '@/components/Text';
import { formatWithPattern } from '@/i18n/format';
import { formatBadgeStatus } from '../formatBadgeStatus';
import { BadgeCoin } from './BadgeCoin';

/** How to earn a badge, and how far the member is. */
export function BadgeSheet({
  badge,
  onClose,
}: SheetProps & { badge: Schemas['Badge'] }): ReactElement {
  const { t } = useTranslation(['badges', 'common']);
  const { key, progress, target, earnedAt } = badge;
  const status = earnedAt
    ? t('earnedOn', { date: formatWithPattern(earnedAt, t('datePattern')) })
    : formatBadgeStatus(badge);

  return (
    <BottomSheet onClose={onClose}>
      <View className="items-center gap-2">
        <BadgeCoin badge={badge} size={128} />
        <Text variant="heading" role="heading" className="mt-1 text-center">
          {t(`names.${key}`)}
        </Text>
        <Text color="textMuted" className="text-center">
          {t(`howTo.${key}`, { target })}
        </Text>
      </View>
      <ProgressBar fraction={progress / target} label={status} />
      <Text variant="caption" color="textMuted" className="text-center">
        {status}
      </Text>
      <Button variant="secondary" label={t('common:actions.done')} onPress={onClose} />
    </BottomSheet>
  );
}
