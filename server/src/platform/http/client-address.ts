import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/**
 * Each trusted proxy appends its peer to X-Forwarded-For. Entries further left come from the
 * client and can be forged.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(context).remote.address ?? ''];
  const clientIndex = Math.max(0, addresses.length - 1 - trustedProxyCount);
  return addresses[clientIndex]?.trim() ?? '';
}
