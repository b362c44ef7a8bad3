import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { OPTION_LETTERS } from '../optionLetters';

const appearances = {
  idle: {
    row: 'border-border bg-surface',
    badge: 'border border-border bg-surface',
    color: 'text',
  },
  chosen: { row: 'border-progress bg-accent-muted', badge: 'bg-primary', color: 'text' },
  correct: { row: 'border-primary bg-primary', badge: 'bg-on-primary', color: 'onPrimary' },
  wrong: { row: 'border-danger bg-danger-muted', badge: 'bg-danger', color: 'danger' },
} as const;

export type OptionState = keyof typeof appearances;

interface OptionRowProps {
  index: number;
  text: string;
  state: OptionState;
  /** The share of the answers, once the result is public. */
  percent?: number;
  /** Undefined when the option can no longer be chosen. */
  onPress?: () => void;
}

function OptionMark({ index, state }: Pick<OptionRowProps, 'index' | 'state'>): ReactElement {
  if (state === 'correct') return <Icon icon={Check} size={18} color="primary" strokeWidth={2.5} />;
  if (state === 'wrong') return <Icon icon={X} size={18} color="background" strokeWidth={2.5} />;
  return (
    <Text variant="label" color={state === 'chosen' ? 'onPrimary' : 'text'}>
      {OPTION_LETTERS[index]}
    </Text>
  );
}

export function OptionRow({ index, text, state, percent, onPress }: OptionRowProps): ReactElement {
  const { t } = useTranslation('quiz');
  const { row, badge, color } = appearances[state];
  const share = percent === undefined ? null : `${percent}%`;
  const verdict = state === 'correct' || state === 'wrong' ? t(`live.option.${state}`) : null;

  return (
    <Touchable
      label={[text, share, verdict].filter(Boolean).join(', ')}
      aria-selected={state === 'chosen'}
      disabled={!onPress}
      onPress={onPress}
      className={clsx('overflow-hidden rounded-card border', row)}
    >
      {state === 'idle' && percent !== undefined && (
        <View
          className="absolute inset-y-0 left-0 bg-surface-muted"
          style={{ width: `${percent}%` }}
        />
      )}
      <View className="min-h-[62px] flex-row items-center gap-3 px-3.5 py-2">
        <View className={clsx('size-8 items-center justify-center rounded-inner', badge)}>
          <OptionMark index={index} state={state} />
        </View>
        <Text variant="subheading" color={color} className="flex-1">
          {text}
        </Text>
        <Text variant="bodyStrong" color={color}>
          {share}
        </Text>
      </View>
    </Touchable>
  );
}
