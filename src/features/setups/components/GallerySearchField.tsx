import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MAX_FONT_SCALE, textVariants } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

const MAX_SEARCH_LENGTH = 80;

interface GallerySearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function GallerySearchField({ value, onChangeText }: GallerySearchFieldProps): ReactElement {
  const { t } = useTranslation('setups');
  const { colors } = useTheme();
  const { fontFamily, fontSize } = textVariants.body;
  return (
    <View className="flex-1 flex-row items-center gap-2 rounded-full bg-surface-muted pl-3.5">
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={t('gallery.search')}
        placeholder={t('gallery.search')}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.progress}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-11 min-w-0 flex-1"
        style={{ fontFamily, fontSize, color: colors.text }}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('gallery.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
