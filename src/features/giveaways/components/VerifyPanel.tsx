import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { Skeleton, SkeletonGroup } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import type { DrawInputs, DrawVerification } from '../verifyDraw';
import { DrawPanel, DrawValue } from './DrawPanel';
import { VerificationResult } from './VerificationResult';

interface VerifyPanelProps {
  inputs: DrawInputs;
  verification: UseQueryResult<DrawVerification>;
}

export function VerifyPanel({ inputs, verification }: VerifyPanelProps): ReactElement {
  const { t } = useTranslation('giveaways');
  const { giveawayId, seed, seedHash, joinedSeedHash, ticketCount } = inputs;

  return (
    <DrawPanel title={t('verify.title')}>
      <DrawValue label={t('verify.labels.seedHash')} value={seedHash} />
      {joinedSeedHash !== null && joinedSeedHash !== seedHash && (
        <DrawValue label={t('verify.labels.joinedSeedHash')} value={joinedSeedHash} />
      )}
      <DrawValue label={t('verify.labels.seed')} value={seed} />
      <DrawValue label={t('verify.labels.giveawayId')} value={giveawayId} />
      <DrawValue label={t('verify.labels.formula')} value={t('verify.formula', { ticketCount })} />
      {verification.isPending && (
        <SkeletonGroup>
          <Skeleton className="h-24 rounded-field" />
        </SkeletonGroup>
      )}
      {verification.isError && <Notice tone="warning" message={t('verify.unavailable')} />}
      {verification.isSuccess && <VerificationResult inputs={inputs} result={verification.data} />}
      <Text variant="caption" color="textMuted">
        {t('verify.scope')}
      </Text>
    </DrawPanel>
  );
}
