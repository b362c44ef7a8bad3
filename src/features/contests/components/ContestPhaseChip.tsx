import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import type { Tone } from '@/components/tones';
import type { ContestPhase } from '../contestPhase';

const toneByPhase: Record<ContestPhase, Tone> = {
  upcoming: 'rank',
  open: 'primary',
  judging: 'warning',
  finished: 'neutral',
  cancelled: 'danger',
};

export function ContestPhaseChip({ phase }: { phase: ContestPhase }): ReactElement {
  const { t } = useTranslation('contests');
  return <Chip tone={toneByPhase[phase]} label={t(`phases.${phase}`)} />;
}
