import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card, CARD_CLASS_NAME } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RankProgressBar } from '@/features/ranks/components/RankProgressBar';
import { RankTitleChip } from '@/features/ranks/components/RankTitleChip';

export function AccountCard({ account }: { account: Schemas['Account'] }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { id, handle, avatarUrl, points, isSuspended } = account;

  if (!handle) {
    return (
      <Card className="gap-3 p-3.5">
        <Text color="textMuted">{t('registrationPrompt')}</Text>
        <Button label={t('finishRegistration')} onPress={() => navigation.navigate('SignIn')} />
      </Card>
    );
  }

  const pointsLabel = t('common:points', { count: points });
  return (
    <Touchable
      label={t('openProfile', { handle, points: pointsLabel })}
      // A suspended member's profile is hidden.
      disabled={isSuspended}
      onPress={() => navigation.navigate('Profile', { userId: id })}
      className={clsx(CARD_CLASS_NAME, 'gap-3 p-3.5')}
    >
      <View className="flex-row items-center gap-3">
        <Avatar member={{ handle, avatarUrl }} size={56} />
        <View className="flex-1 gap-1">
          <Text variant="subheading" numberOfLines={1}>
            @{handle}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <RankTitleChip points={points} />
            <Text variant="label" color="textMuted">
              {pointsLabel}
            </Text>
          </View>
        </View>
        {!isSuspended && <Icon icon={ChevronRight} size={18} color="textMuted" />}
      </View>
      <RankProgressBar points={points} />
    </Touchable>
  );
}
