import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDateTime } from '@/i18n/format';
import { QuizStateChip } from './QuizStateChip';

interface QuizRowProps {
  quiz: Schemas['QuizSummary'];
  /** Actions below the row. */
  children?: ReactNode;
}

export function QuizRow({ quiz, children }: QuizRowProps): ReactElement {
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        label={quiz.title}
        aria-valuetext={`${t(`states.${quiz.state}`)}, ${formatDateTime(quiz.startsAt)}`}
        onPress={() => navigation.navigate('QuizResult', { quizId: quiz.id })}
        className="flex-row gap-3 p-3"
      >
        <IconTile icon={Zap} tone="rank" />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong" numberOfLines={2}>
            {quiz.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(quiz.startsAt)}
          </Text>
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {quiz.ownResult ? (
              <Chip tone="accent" label={t('rank', { rank: quiz.ownResult.rank })} />
            ) : (
              <QuizStateChip state={quiz.state} />
            )}
            <Chip label={t('playerCount', { count: quiz.playerCount })} />
          </View>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}
