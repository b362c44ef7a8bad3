import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';

export function ClaimButton({ prize }: { prize: Schemas['Delivery'] }): ReactElement {
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  return (
    <Button
      isCompact
      label={t('claim.title')}
      requiresConnection
      onPress={() => runAsMember(() => navigation.navigate('ClaimPrize', { prize }))}
    />
  );
}
