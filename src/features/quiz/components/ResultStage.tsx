import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { playHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { useSecondsLeft } from '../hooks/useSecondsLeft';
import { OptionRow, type OptionState } from './OptionRow';
import { PopIn } from './PopIn';
import { RoundLayout } from './RoundLayout';
import { TimerRing } from './TimerRing';

interface ResultStageProps {
  result: Schemas['QuizResultMessage'];
  isAnswerRefused: boolean;
}

export function ResultStage({ result, isAnswerRefused }: ResultStageProps): ReactElement {
  const { t } = useTranslation('quiz');
  const { choice, correctOptionIndex, answerCounts, rank, totalScore } = result;
  const seconds = useSecondsLeft(result.nextAt);
  const answerCount = answerCounts.reduce((sum, count) => sum + count, 0);
  const isLastQuestion = result.index === result.questionCount - 1;

  useEffect(() => {
    if (choice !== null) playHaptic(choice === correctOptionIndex ? 'success' : 'failure');
  }, [choice, correctOptionIndex]);

  function getOptionState(index: number): OptionState {
    if (index === correctOptionIndex) return 'correct';
    return index === choice ? 'wrong' : 'idle';
  }

  return (
    <RoundLayout
      question={result}
      standing={
        rank === null
          ? t('live.totalScore', { score: totalScore })
          : t('live.standing', { count: rank, ordinal: true, score: totalScore })
      }
      status={t(isLastQuestion ? 'live.finalResults' : 'live.nextQuestion', { seconds })}
      isAnswerRefused={isAnswerRefused && choice === null}
      ring={
        <TimerRing
          startsAt={result.endsAt}
          endsAt={result.nextAt}
          color={result.score > 0 ? 'progress' : 'textMuted'}
        >
          <PopIn>
            <Text variant="title" allowFontScaling={false}>
              +{result.score}
            </Text>
          </PopIn>
        </TimerRing>
      }
    >
      {result.options.map((text, index) => (
        <OptionRow
          key={index}
          index={index}
          text={text}
          state={getOptionState(index)}
          percent={Math.round((100 * (answerCounts[index] ?? 0)) / Math.max(answerCount, 1))}
        />
      ))}
    </RoundLayout>
  );
}
