import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { useOpenWebPage } from '@/features/auth/hooks/useOpenWebPage';

export function LegalMenu(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const openWebPage = useOpenWebPage();
  return (
    <Card>
      <MenuRow icon={FileText} label={t('auth:terms')} onPress={() => openWebPage('/terms')} />
      <MenuRow icon={Lock} label={t('auth:privacy')} onPress={() => openWebPage('/privacy')} />
      <MenuRow icon={Mail} label={t('menu.contact')} onPress={() => openWebPage('/contact')} />
    </Card>
  );
}
