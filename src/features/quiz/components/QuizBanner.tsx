import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/Chip';
import { Coin } from '@/components/Coin';
import { GradientCard } from '@/components/GradientCard';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/i18n/format';

export function QuizBanner({ quiz }: { quiz: Schemas['QuizSummary'] }): ReactElement {
  const { t } = useTranslation('quiz');
  return (
    <GradientCard gradient="prize" className="gap-3 p-4">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 items-start gap-1.5">
          <Chip
            tone="primary"
            label={quiz.state === 'live' ? t('states.live') : formatDateTime(quiz.startsAt)}
          />
          <Text variant="heading" color="onDark" role="heading">
            {quiz.title}
          </Text>
        </View>
        <Coin icon={Zap} metal="lime" size={56} />
      </View>
      <Text variant="bodyStrong" color="onDarkMuted">
        {t('lobby.reward', { points: quiz.championReward })}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Chip
          tone="overlay"
          icon={ListChecks}
          label={t('questionCount', { count: quiz.questionCount })}
        />
        <Chip
          tone="overlay"
          icon={Clock}
          label={t('lobby.secondsEach', { seconds: quiz.questionSeconds })}
        />
        <Chip tone="overlay" icon={Users} label={t('playerCount', { count: quiz.playerCount })} />
      </View>
    </GradientCard>
  );
}
