import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { useAccount } from '@/features/auth/api/hooks';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';

export function EnterContestButton({
  contest,
}: {
  contest: Schemas['ContestDetail'];
}): ReactElement {
  const { t } = useTranslation('contests');
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const isStaff = useAccount().data?.role === 'staff';
  const { id: contestId, state, ownEntry } = contest;
  const canResubmit = ownEntry?.status === 'rejected' && state === 'open';

  if (ownEntry && !canResubmit) {
    return (
      <Button
        variant="secondary"
        label={t('enter.viewOwn')}
        onPress={() => navigation.navigate('MyEntries')}
      />
    );
  }

  function getLabel(): string {
    if (state !== 'open') return t(`enter.${state}`);
    if (isStaff) return t('enter.staff');
    return t(canResubmit ? 'enter.again' : 'enter.open');
  }

  const canEnter = state === 'open' && !isStaff;
  return (
    <Button
      label={getLabel()}
      icon={canEnter ? Camera : undefined}
      isDisabled={!canEnter}
      requiresConnection
      onPress={() => runAsMember(() => navigation.navigate('EntryForm', { contestId }))}
    />
  );
}
