import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { GradientCard } from '@/components/GradientCard';
import { Text } from '@/components/Text';
import { useUserId } from '@/store/session';
import { metals } from '@/theme/colors';

import { PopIn } from './PopIn';

interface ChampionCardProps {
  member: Schemas['QuizTopScore']['member'];
  reward: number;
}

export function ChampionCard({ member, reward }: ChampionCardProps): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const isViewer = useUserId() === member?.id;
  return (
    <GradientCard gradient="prize" className="items-center gap-1 p-4">
      <PopIn>
        <View className="items-center gap-1">
          <Crown aria-hidden size={26} color={metals.gold.base} fill={metals.gold.base} />
          <View className="rounded-full border-2 p-1" style={{ borderColor: metals.gold.base }}>
            <Avatar member={member} size={64} />
          </View>
        </View>
      </PopIn>
      <Text variant="label" color="onDarkMuted" className="mt-1">
        {t(isViewer ? 'result.youWon' : 'result.champion')}
      </Text>
      <Text
        variant="heading"
        color="onDark"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="max-w-full"
      >
        {member ? `@${member.handle}` : t('common:anonymousMember')}
      </Text>
      <Chip tone="primary" label={t('result.reward', { points: reward })} className="mt-1" />
    </GradientCard>
  );
}
