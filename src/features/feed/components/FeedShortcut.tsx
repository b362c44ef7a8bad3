import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutTile } from '@/components/ShortcutTile';

export function FeedShortcut(): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  return (
    <ShortcutTile
      icon={Newspaper}
      title={t('shortcut.title')}
      status={t('shortcut.status')}
      onPress={() => navigation.navigate('Feed')}
    />
  );
}
