import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Text } from '@/components/Text';
import { useSecondsLeft } from '../hooks/useSecondsLeft';
import { QuizBanner } from './QuizBanner';

function formatClock(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const parts = [
    ...(hours > 0 ? [hours] : []),
    Math.floor(totalSeconds / 60) % 60,
    totalSeconds % 60,
  ];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}

/** Avoids `Countdown`, whose refetch would have every player call the API as the quiz starts. */
export function WaitingStage({ quiz }: { quiz: Schemas['QuizSummary'] }): ReactElement {
  const { t } = useTranslation('quiz');
  const secondsLeft = useSecondsLeft(quiz.startsAt);
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <View className="grow px-4 pt-1">
        <QuizBanner quiz={quiz} />
        <View className="grow items-center justify-center gap-1 px-4 pb-24 pt-8">
          <Text variant="subheading">{t('live.startsIn')}</Text>
          <Text
            variant="display"
            color="accent"
            role="timer"
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {formatClock(secondsLeft)}
          </Text>
          <Text color="textMuted" className="mt-2 text-center">
            {t('live.waitingMessage')}
          </Text>
        </View>
      </View>
    </ScrollView>
  );
}
