import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutTile } from '@/components/ShortcutTile';
import { useGiveaways } from '../api/hooks';

export function GiveawayShortcut(): ReactElement {
  const { t } = useTranslation('giveaways');
  const navigation = useNavigation();
  const openCount = useGiveaways('open').data?.length;
  return (
    <ShortcutTile
      icon={Ticket}
      title={t('title')}
      status={openCount ? t('shortcut.open', { count: openCount }) : t('shortcut.idle')}
      onPress={() => navigation.navigate('Giveaways')}
    />
  );
}
