import { createHash, createHmac } from 'node:crypto';

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function computeHmac(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('hex');
}
