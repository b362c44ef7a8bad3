import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { useServices } from '@/services/services';
import { type DrawInputs, type DrawVerification, verifyDraw } from '../verifyDraw';
import { useJoinedSeedHash } from './useJoinedSeedHash';

export function useDrawVerification(
  { id, seedHash, ticketCount, winner }: Schemas['GiveawayDetail'],
  seed: string
): { inputs: DrawInputs; verification: UseQueryResult<DrawVerification> } {
  const { crypto } = useServices();
  const [joinedSeedHash = null] = useJoinedSeedHash(id);
  const inputs = {
    giveawayId: id,
    seed,
    seedHash,
    joinedSeedHash,
    ticketCount,
    announcedIndex: winner?.index ?? null,
  };
  const verification = useQuery({
    queryKey: ['drawVerification', inputs],
    queryFn: () => verifyDraw(crypto, inputs),
    // The computation is local, so it runs offline and on every visit.
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });
  return { inputs, verification };
}
