import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { CARD_CLASS_NAME } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getRankTitleName } from '@/features/ranks/rankTitles';

export function OwnerCard({ owner }: { owner: Schemas['SetupDetail']['member'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rankSummary = `${getRankTitleName(owner.points)} · ${t('points', { count: owner.points })}`;
  return (
    <Touchable
      label={`@${owner.handle}`}
      aria-valuetext={rankSummary}
      onPress={() => navigation.navigate('Profile', { userId: owner.id })}
      className={clsx(CARD_CLASS_NAME, 'flex-row items-center gap-3 p-3')}
    >
      <Avatar member={owner} size={40} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          @{owner.handle}
        </Text>
        <Text variant="caption" color="textMuted">
          {rankSummary}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}
