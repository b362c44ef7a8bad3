import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Schemas } from '@/api/types';
import { playHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { useSecondsLeft } from '../hooks/useSecondsLeft';
import type { Choice, LiveAnswer } from '../liveState';
import { OptionRow } from './OptionRow';
import { RoundLayout } from './RoundLayout';
import { TimerRing } from './TimerRing';

const WARNING_SECONDS = 3;

interface QuestionStageProps {
  question: Schemas['QuizQuestionMessage'];
  /** The member's answer to this question. */
  answer: LiveAnswer | null;
  totalScore: number;
  onChoose: (choice: Choice) => void;
}

export function QuestionStage({
  question,
  answer,
  totalScore,
  onChoose,
}: QuestionStageProps): ReactElement {
  const { t } = useTranslation('quiz');
  const secondsLeft = useSecondsLeft(question.endsAt);
  const isOpen = !answer && secondsLeft > 0;
  const idleStatus = isOpen ? 'open' : 'timeUp';
  const status = answer && answer.status !== 'refused' ? answer.status : idleStatus;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question.text);
  }, [question.text]);

  function chooseOption(choice: number): void {
    playHaptic('tap');
    onChoose({ questionId: question.id, choice });
  }

  return (
    <RoundLayout
      question={question}
      standing={t('live.totalScore', { score: totalScore })}
      status={t(`live.answer.${status}`)}
      isAnswerRefused={answer?.status === 'refused'}
      ring={
        <TimerRing
          startsAt={question.startsAt}
          endsAt={question.endsAt}
          color={secondsLeft <= WARNING_SECONDS ? 'danger' : 'progress'}
        >
          <Text
            variant="display"
            role="timer"
            aria-label={t('live.secondsLeft', { seconds: secondsLeft })}
            allowFontScaling={false}
          >
            {secondsLeft}
          </Text>
        </TimerRing>
      }
    >
      {question.options.map((text, index) => (
        <OptionRow
          key={index}
          index={index}
          text={text}
          state={answer?.choice === index ? 'chosen' : 'idle'}
          onPress={isOpen ? () => chooseOption(index) : undefined}
        />
      ))}
    </RoundLayout>
  );
}
