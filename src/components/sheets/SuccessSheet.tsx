import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { BottomSheet, type SheetProps } from './BottomSheet';

interface SuccessSheetProps extends SheetProps {
  title: string;
  message: string;
  /** The details, such as an entry code. */
  children?: ReactNode;
}

export function SuccessSheet({
  title,
  message,
  onClose,
  children,
}: SuccessSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet onClose={onClose}>
      <View className="items-center gap-2 py-2">
        <View className="mb-2 size-[72px] items-center justify-center rounded-full bg-primary">
          <Icon icon={Check} size={36} color="onPrimary" strokeWidth={3} />
        </View>
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
      <Button label={t('actions.done')} onPress={onClose} />
    </BottomSheet>
  );
}
