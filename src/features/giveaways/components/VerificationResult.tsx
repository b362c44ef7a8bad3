import { clsx } from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { DrawInputs, DrawVerification } from '../verifyDraw';

const outcomes = {
  passed: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleX, color: 'danger' },
  skipped: { icon: CircleMinus, color: 'textMuted' },
} as const;

type Outcome = keyof typeof outcomes;

function CheckLine({ outcome, message }: { outcome: Outcome; message: string }): ReactElement {
  const { icon, color } = outcomes[outcome];
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} size={16} color={color} />
      <Text variant="label" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface VerificationResultProps {
  inputs: DrawInputs;
  result: DrawVerification;
}

export function VerificationResult({ inputs, result }: VerificationResultProps): ReactElement {
  const { t } = useTranslation('giveaways');
  const seedOutcome = result.isSeedValid ? 'passed' : 'failed';
  const comparedHashOutcome = result.isHashChanged ? 'failed' : 'passed';
  const hashOutcome = inputs.joinedSeedHash === null ? 'skipped' : comparedHashOutcome;
  const indexOutcome = result.isIndexValid ? 'passed' : 'failed';

  return (
    <View
      aria-live="polite"
      className={clsx(
        'gap-2 rounded-field p-3',
        result.isValid ? 'bg-success-muted' : 'bg-danger-muted'
      )}
    >
      <CheckLine outcome={seedOutcome} message={t(`verify.seed.${seedOutcome}`)} />
      <CheckLine outcome={hashOutcome} message={t(`verify.joinedHash.${hashOutcome}`)} />
      <CheckLine
        outcome={indexOutcome}
        message={
          result.computedIndex === null
            ? t('verify.index.noTickets')
            : t(`verify.index.${indexOutcome}`, { index: result.computedIndex })
        }
      />
    </View>
  );
}
