import { clsx } from 'clsx';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '@/components/copyText';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

export function EntryCode({ code, isLarge }: { code: string; isLarge?: boolean }): ReactElement {
  const { t } = useTranslation('entries');
  return (
    <Touchable
      label={t('copyCode', { code })}
      onPress={() => copyText(code)}
      hitSlop={12}
      className={clsx(
        'flex-row items-center justify-center',
        isLarge ? 'gap-3 rounded-card bg-surface-muted py-4' : 'gap-1.5'
      )}
    >
      <Text
        variant={isLarge ? 'title' : 'label'}
        color={isLarge ? 'text' : 'textMuted'}
        className={clsx(isLarge && 'tracking-[3px]')}
      >
        {code}
      </Text>
      <Icon icon={Copy} size={isLarge ? 20 : 14} color="textMuted" />
    </Touchable>
  );
}
