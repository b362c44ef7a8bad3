import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Text } from '@/components/Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
}

export function CodeInput({ value, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <CodeField
      aria-label={t('code.label')}
      value={value}
      // A pasted code may carry spaces or surrounding words, so the input itself has no limit.
      maxLength={undefined}
      onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      cellCount={CODE_LENGTH}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      autoFocus
      rootStyle={{ gap: 8 }}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          className={clsx(
            'h-[60px] flex-1 items-center justify-center rounded-card bg-surface',
            isFocused ? 'border-2 border-text' : 'border border-border'
          )}
        >
          <Text variant="title">{symbol}</Text>
        </View>
      )}
    />
  );
}
