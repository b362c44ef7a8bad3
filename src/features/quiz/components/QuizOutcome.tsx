import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { ScreenContent } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatDateTime, formatNumber } from '@/i18n/format';
import { ChampionCard } from './ChampionCard';
import { TopScoreRow } from './TopScoreRow';

function Statistic({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Card accessible aria-label={`${label}: ${value}`} className="flex-1 items-center py-2.5">
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

export function QuizOutcome({ quiz }: { quiz: Schemas['QuizDetail'] }): ReactElement {
  const { t } = useTranslation('quiz');
  const { ownResult, topScores } = quiz;
  const [champion] = topScores;

  return (
    <ScreenContent>
      <View>
        <Text variant="heading" role="heading">
          {quiz.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(quiz.startsAt)} · {t('playerCount', { count: quiz.playerCount })}
        </Text>
      </View>
      {champion ? (
        <ChampionCard member={champion.member} reward={quiz.championReward} />
      ) : (
        <Notice icon={Info} message={t('result.noChampion')} />
      )}
      {ownResult && (
        <Section title={t('result.own')}>
          <View className="flex-row gap-2">
            <Statistic label={t('result.rank')} value={formatNumber(ownResult.rank)} />
            <Statistic label={t('result.score')} value={formatNumber(ownResult.score)} />
            <Statistic
              label={t('result.correct')}
              value={`${ownResult.correctCount}/${quiz.questionCount}`}
            />
          </View>
        </Section>
      )}
      {champion && (
        <Section title={t('result.topScores')}>
          <View>
            {topScores.map(topScore => (
              <TopScoreRow key={topScore.rank} {...topScore} />
            ))}
          </View>
        </Section>
      )}
    </ScreenContent>
  );
}
