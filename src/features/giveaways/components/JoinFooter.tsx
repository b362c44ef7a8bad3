import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { ScreenFooter } from '@/components/layout/Screen';
import { useAccount } from '@/features/auth/api/hooks';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useRequestTicket } from '../api/hooks';
import { useJoinedSeedHash } from '../hooks/useJoinedSeedHash';

export function JoinFooter({ giveaway }: { giveaway: Schemas['GiveawayDetail'] }): ReactElement {
  const { t } = useTranslation('giveaways');
  const runAsMember = useMemberAction();
  const requestTicket = useRequestTicket(giveaway.id);
  const [joinedSeedHash, saveJoinedSeedHash] = useJoinedSeedHash(giveaway.id);
  const isStaff = useAccount().data?.role === 'staff';

  function joinGiveaway(): void {
    // Before the request, because the server may issue the ticket and the response be lost.
    saveJoinedSeedHash(joinedSeedHash ?? giveaway.seedHash);
    requestTicket.mutate('join');
  }

  return (
    <ScreenFooter>
      <Button
        label={t(isStaff ? 'join.staff' : 'join.action')}
        icon={isStaff ? undefined : Ticket}
        isDisabled={isStaff}
        isLoading={requestTicket.isPending}
        requiresConnection
        onPress={() => runAsMember(joinGiveaway)}
      />
    </ScreenFooter>
  );
}
