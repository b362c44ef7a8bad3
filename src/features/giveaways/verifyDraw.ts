import type { CryptoService } from '@/services/crypto';

const DRAW_BYTE_COUNT = 8;

export interface DrawInputs {
  giveawayId: string;
  seed: string;
  seedHash: string;
  /** The hash that this device stored on joining, or null if it stored none. */
  joinedSeedHash: string | null;
  ticketCount: number;
  /** What the server announced. Null means no winner. */
  announcedIndex: number | null;
}

export interface DrawVerification {
  /** Null when there are no tickets. */
  computedIndex: number | null;
  isSeedValid: boolean;
  isHashChanged: boolean;
  isIndexValid: boolean;
  isValid: boolean;
}

/** Repeats the server's draw with the device's own SHA-256. */
export async function verifyDraw(
  crypto: Pick<CryptoService, 'computeSha256'>,
  { giveawayId, seed, seedHash, joinedSeedHash, ticketCount, announcedIndex }: DrawInputs
): Promise<DrawVerification> {
  const digest = await crypto.computeSha256(seed + giveawayId);
  const leadingValue = BigInt(`0x${digest.slice(0, 2 * DRAW_BYTE_COUNT)}`);
  const computedIndex = ticketCount === 0 ? null : Number(leadingValue % BigInt(ticketCount));

  const isSeedValid = (await crypto.computeSha256(seed)) === seedHash;
  const isHashChanged = joinedSeedHash !== null && joinedSeedHash !== seedHash;
  const isIndexValid = computedIndex === announcedIndex;
  return {
    computedIndex,
    isSeedValid,
    isHashChanged,
    isIndexValid,
    isValid: isSeedValid && !isHashChanged && isIndexValid,
  };
}
