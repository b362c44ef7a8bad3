import { useAccountValue } from '@/store/accountValues';

/** The hash that the member saw on joining. The server cannot change this copy. */
export function useJoinedSeedHash(
  giveawayId: string
): [string | undefined, (seedHash: string) => void] {
  return useAccountValue<string>(`giveawaySeedHash:${giveawayId}`);
}
