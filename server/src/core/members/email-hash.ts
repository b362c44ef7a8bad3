import { computeHmac } from '../../platform/hashing.ts';

/** Identifies a mailbox without storing it. A `+tag` does not make a new one. */
export function computeEmailHash(authSecret: string, email: string): string {
  return computeHmac(authSecret, `email:${email.replace(/\+[^@]*@/, '@')}`);
}
