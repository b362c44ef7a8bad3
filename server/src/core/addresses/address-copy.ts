import { z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { type AddressCopy, addresses } from '../../platform/database/schema/addresses.ts';
import { AppError } from '../../platform/errors.ts';

export const DeliveryAddress = z
  .object({
    recipient: z.string(),
    phone: z.string(),
    line: z.string(),
    ward: z.string(),
    district: z.string().nullable(),
    province: z.string(),
  })
  .openapi('DeliveryAddress');

export const addressCopyColumns = {
  recipient: addresses.recipient,
  phone: addresses.phone,
  line: addresses.line,
  ward: addresses.ward,
  district: addresses.district,
  province: addresses.province,
};

export async function copyOwnAddress(
  transaction: Transaction,
  userId: string,
  addressId: string
): Promise<AddressCopy> {
  const [address] = await transaction
    .select(addressCopyColumns)
    .from(addresses)
    .where(and(eq(addresses.id, addressId), eq(addresses.userId, userId)));
  if (!address) {
    throw new AppError(
      422,
      'invalid_address',
      `Address ${addressId} is not in the sender's address book.`
    );
  }
  return address;
}
