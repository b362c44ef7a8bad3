import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useRequestTicket } from '../api/hooks';

const ROW_CLASS_NAME = 'min-h-12 flex-row items-center gap-3';

const iconBySource = { check_in: CalendarCheck, heart: Heart, setup: Monitor };
const tabBySource = { check_in: 'Rewards', heart: 'Gallery' } as const;

interface BonusTaskRowProps {
  giveawayId: string;
  task: Schemas['BonusTask'];
  hasJoined: boolean;
}

export function BonusTaskRow({
  giveawayId,
  task: { source, status },
  hasJoined,
}: BonusTaskRowProps): ReactElement {
  const { t } = useTranslation('giveaways');
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const requestTicket = useRequestTicket(giveawayId);
  const title = t(`bonus.tasks.${source}`);

  function openTask(): void {
    if (source === 'setup') runAsMember(() => navigation.navigate('SetupEditor', {}));
    else navigation.navigate('Tabs', { screen: tabBySource[source] }, { pop: true });
  }

  const summary = (
    <>
      {status === 'claimed' ? (
        <IconTile icon={Check} tone="success" />
      ) : (
        <IconTile
          icon={iconBySource[source]}
          tone={status === 'claimable' ? 'accent' : 'neutral'}
        />
      )}
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {t(`bonus.statuses.${hasJoined ? status : 'locked'}`)}
        </Text>
      </View>
    </>
  );

  if (hasJoined && status === 'incomplete') {
    return (
      <Touchable label={title} onPress={openTask} className={ROW_CLASS_NAME}>
        {summary}
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Touchable>
    );
  }
  return (
    <View className={ROW_CLASS_NAME}>
      {summary}
      {status === 'claimable' && (
        <Button
          isCompact
          label={t('bonus.claim')}
          isLoading={requestTicket.isPending}
          requiresConnection
          onPress={() => runAsMember(() => requestTicket.mutate(source))}
        />
      )}
    </View>
  );
}
