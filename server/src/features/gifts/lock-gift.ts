import { eq } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { gifts } from '../../platform/database/schema/gifts.ts';
import { createNotFoundError } from '../../platform/errors.ts';

export async function lockGift(
  transaction: Transaction,
  id: string
): Promise<typeof gifts.$inferSelect> {
  const [gift] = await transaction
    .select()
    .from(gifts)
    .where(eq(gifts.id, id))
    .for('no key update');
  if (!gift) throw createNotFoundError('Gift', id);
  return gift;
}
