import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/Chip';
import type { Tone } from '@/components/tones';

type QuizState = Schemas['QuizSummary']['state'];

const toneByState: Record<QuizState, Tone> = {
  scheduled: 'accent',
  live: 'primary',
  done: 'neutral',
  cancelled: 'warning',
};

export function QuizStateChip({ state }: { state: QuizState }): ReactElement {
  const { t } = useTranslation('quiz');
  return <Chip tone={toneByState[state]} label={t(`states.${state}`)} />;
}
