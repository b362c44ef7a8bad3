import Copy from 'lucide-react-native/icons/copy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Card } from '@/components/Card';
import { copyText } from '@/components/copyText';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const monospaceStyle = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

/** The card that holds the values of a draw. */
export function DrawPanel({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card className="gap-2.5 p-3">
      <View className="flex-row items-center gap-2">
        <Icon icon={ShieldCheck} color="accent" />
        <Text variant="subheading" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

/** Copies `value` when tapped. 64 hexadecimal digits are shown as two equal lines. */
export function DrawValue({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation('giveaways');
  return (
    <Touchable
      label={t('verify.copy', { label })}
      aria-valuetext={value}
      onPress={() => copyText(value)}
      className="min-h-11 gap-0.5 border-t border-border pt-2.5"
    >
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="textMuted" className="flex-1">
          {label}
        </Text>
        <Icon icon={Copy} size={15} color="textMuted" />
      </View>
      <Text variant="caption" style={monospaceStyle}>
        {value.replace(/^(\w{32})(\w{32})$/, '$1\n$2')}
      </Text>
    </Touchable>
  );
}
