import { and, desc, eq } from 'drizzle-orm';
import { addressCopyColumns } from '../../core/addresses/address-copy.ts';
import type { Queryable, Transaction } from '../../platform/database/client.ts';
import { addresses } from '../../platform/database/schema/addresses.ts';
import { lockActiveUser } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';
import { type Address, type AddressInput, MAX_ADDRESS_COUNT } from './schemas.ts';

/** The default first, then the newest. */
export function listAddresses(database: Queryable, userId: string): Promise<Address[]> {
  return database
    .select({ id: addresses.id, ...addressCopyColumns, isDefault: addresses.isDefault })
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.isDefault), desc(addresses.createdAt), addresses.id);
}

async function setDefaultAddress(
  transaction: Transaction,
  userId: string,
  id: string
): Promise<void> {
  // Two statements, because the unique index is checked after each row.
  await transaction.update(addresses).set({ isDefault: false }).where(eq(addresses.userId, userId));
  await transaction.update(addresses).set({ isDefault: true }).where(eq(addresses.id, id));
}

/** Creates or replaces. The client generates `id`, so that a retry adds no second address. */
export function saveAddress(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
  { isDefault, ...input }: AddressInput
): Promise<void> {
  return database.transaction(async transaction => {
    await lockActiveUser(transaction, userId);
    const otherAddresses = (await listAddresses(transaction, userId)).filter(
      address => address.id !== id
    );
    if (otherAddresses.length >= MAX_ADDRESS_COUNT) {
      throw new AppError(
        409,
        'address_limit_reached',
        `A member has at most ${MAX_ADDRESS_COUNT} addresses.`
      );
    }

    const fields = { ...input, district: input.district || null };
    const [savedAddress] = await transaction
      .insert(addresses)
      .values({ id, userId, ...fields, isDefault: false, createdAt: clock.now() })
      .onConflictDoUpdate({
        target: addresses.id,
        set: fields,
        setWhere: eq(addresses.userId, userId),
      })
      .returning({ id: addresses.id });
    if (!savedAddress) throw createNotFoundError('Address', id);
    if (isDefault || otherAddresses.length === 0) await setDefaultAddress(transaction, userId, id);
  });
}

/** Deleting the default promotes the newest remaining address. */
export function deleteAddress(
  { database }: Dependencies,
  userId: string,
  id: string
): Promise<void> {
  return database.transaction(async transaction => {
    await lockActiveUser(transaction, userId);
    await transaction
      .delete(addresses)
      .where(and(eq(addresses.id, id), eq(addresses.userId, userId)));
    const [firstAddress] = await listAddresses(transaction, userId);
    if (firstAddress && !firstAddress.isDefault)
      await setDefaultAddress(transaction, userId, firstAddress.id);
  });
}
