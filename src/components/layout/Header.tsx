import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, type IconButtonVariant } from '../IconButton';
import { Text } from '../Text';

interface HeaderProps {
  title?: string;
  /** A modal closes with a cross instead of going back. */
  isModal?: boolean;
  onBack?: () => void;
  buttonVariant?: IconButtonVariant;
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

export function Header({
  title,
  isModal,
  onBack,
  buttonVariant,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View pointerEvents="box-none" className="min-h-14 flex-row items-center px-2">
      <View pointerEvents="box-none" className="min-w-11 grow basis-0 flex-row">
        <IconButton
          icon={isModal ? X : ChevronLeft}
          label={t(isModal ? 'actions.close' : 'actions.back')}
          variant={buttonVariant}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      {title !== undefined && (
        <Text
          variant="subheading"
          role="heading"
          numberOfLines={1}
          className="max-w-[52%] text-center"
        >
          {title}
        </Text>
      )}
      <View
        pointerEvents="box-none"
        className="min-w-11 grow basis-0 flex-row items-center justify-end"
      >
        {children}
      </View>
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-1.5 pl-4 pr-3.5">
      <Text variant="title" role="heading" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
