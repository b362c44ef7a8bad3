import type { giveaways } from '../../platform/database/schema/giveaways.ts';
import { computeSha256 } from '../../platform/hashing.ts';

export type Giveaway = typeof giveaways.$inferSelect;

export const GIVEAWAY_STATUSES = ['open', 'drawing', 'drawn', 'cancelled'] as const;

type GiveawayStatus = (typeof GIVEAWAY_STATUSES)[number];

const DRAW_BYTE_COUNT = 8;

export function getGiveawayStatus(
  { endsAt, drawnAt, cancelReason }: Giveaway,
  now: Date
): GiveawayStatus {
  if (cancelReason !== null) return 'cancelled';
  if (drawnAt) return 'drawn';
  return now < endsAt ? 'open' : 'drawing';
}

/** The first 8 bytes of SHA-256(seed + id), unsigned and big-endian, modulo `ticketCount`. */
export function computeWinnerIndex({
  id,
  seed,
  ticketCount,
}: Pick<Giveaway, 'id' | 'seed' | 'ticketCount'>): number | null {
  if (ticketCount === 0) return null;
  const leadingHex = computeSha256(seed + id).slice(0, 2 * DRAW_BYTE_COUNT);
  return Number(BigInt(`0x${leadingHex}`) % BigInt(ticketCount));
}
