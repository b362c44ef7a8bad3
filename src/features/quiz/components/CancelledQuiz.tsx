import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { EmptyState } from '@/components/states/EmptyState';

export function CancelledQuiz({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  return (
    <EmptyState
      icon={Ban}
      title={t('live.cancelledTitle')}
      message={t('cancelReason', { reason })}
      action={{ label: t('common:actions.done'), onPress: useCloseScreen() }}
    />
  );
}
