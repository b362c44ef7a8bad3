import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useUserId } from '@/store/session';
import { useMemberSetups } from '../../api/hooks';
import { MAX_SETUP_COUNT } from '../../setupFormValues';

/** Warns before the member fills in a form that the server would refuse. */
export function SetupLimitNotice(): ReactElement | null {
  const { t } = useTranslation('setups');
  const { data: setups = [] } = useMemberSetups(useUserId() ?? '');
  if (setups.length < MAX_SETUP_COUNT) return null;
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      message={t('limitReached', { count: MAX_SETUP_COUNT })}
    />
  );
}
