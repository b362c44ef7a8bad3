import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gift from 'lucide-react-native/icons/gift';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { formatDateTime } from '@/i18n/format';
import { formatDelta } from '../formatDelta';

const tilesByReason: Record<Schemas['WalletEntry']['reason'], { icon: LucideIcon; tone: Tone }> = {
  checkin: { icon: CalendarCheck, tone: 'accent' },
  mission: { icon: Target, tone: 'neutral' },
  quiz: { icon: Swords, tone: 'rank' },
  redeem: { icon: Gift, tone: 'rank' },
  refund: { icon: Undo2, tone: 'success' },
  admin: { icon: ShieldCheck, tone: 'warning' },
};

export function WalletEntryRow({ entry }: { entry: Schemas['WalletEntry'] }): ReactElement {
  const { t } = useTranslation('rewards');
  const { reason, missionKey, subject, delta, createdAt } = entry;

  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile {...tilesByReason[reason]} />
      <View className="flex-1">
        <Text variant="bodyStrong">
          {missionKey ? t(`missions.names.${missionKey}`) : t(`history.reasons.${reason}`)}
        </Text>
        {subject !== null && <Text variant="caption">{subject}</Text>}
        <Text variant="caption" color="textMuted">
          {formatDateTime(createdAt)}
        </Text>
      </View>
      <Text variant="subheading" color={delta > 0 ? 'accent' : 'text'}>
        {formatDelta(delta)}
      </Text>
    </View>
  );
}
