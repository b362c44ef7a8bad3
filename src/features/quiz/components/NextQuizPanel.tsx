import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Countdown } from '@/components/Countdown';
import { Notice } from '@/components/Notice';
import { Rules } from '@/components/Rules';
import { EmptyState } from '@/components/states/EmptyState';
import { QuizBanner } from './QuizBanner';
import { QuizReminderRow } from './QuizReminderRow';

export function NextQuizPanel({ quiz }: Schemas['NextQuiz']): ReactElement {
  const { t } = useTranslation('quiz');
  if (!quiz) {
    return (
      <>
        <EmptyState
          icon={CalendarClock}
          title={t('lobby.noneTitle')}
          message={t('lobby.noneMessage')}
        />
        <QuizReminderRow />
      </>
    );
  }
  return (
    <>
      <QuizBanner quiz={quiz} />
      {quiz.state === 'live' ? (
        <Notice tone="accent" icon={Radio} message={t('lobby.lateJoin')} />
      ) : (
        <>
          <Countdown deadline={quiz.startsAt} />
          {quiz.hasJoined && (
            <Notice tone="success" icon={CircleCheck} message={t('lobby.joined')} />
          )}
          <QuizReminderRow />
        </>
      )}
      <Rules markdown={quiz.rulesMd} />
    </>
  );
}
