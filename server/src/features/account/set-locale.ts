import { eq } from 'drizzle-orm';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import type { Locale } from '../../platform/locale.ts';

export async function setLocale(
  { database }: Dependencies,
  userId: string,
  locale: Locale
): Promise<void> {
  await database.update(users).set({ locale }).where(eq(users.id, userId));
}
