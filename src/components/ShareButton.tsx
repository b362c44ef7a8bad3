import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useServices } from '@/services/services';
import { IconButton, type IconButtonVariant } from './IconButton';
import { showErrorToast } from './toasts';

interface ShareButtonProps {
  title: string;
  /** The screen's link path, such as `setups/<id>`. The server has a page for it under `/share`. */
  path: string;
  variant?: IconButtonVariant;
}

export function ShareButton({ title, path, variant }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const shareLink = (): void =>
    void Share.share({ message: `${title}\n${apiUrl}/share/${path}` }).catch(showErrorToast);
  return (
    <IconButton icon={ShareIcon} label={t('actions.share')} variant={variant} onPress={shareLink} />
  );
}
