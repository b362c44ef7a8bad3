import { eq } from 'drizzle-orm';
import { getThumbnailUrl } from '../../core/media/photo.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import type { Account } from './schemas.ts';

export async function getAccount(dependencies: Dependencies, userId: string): Promise<Account> {
  const user = getOnlyRow(
    await dependencies.database.select().from(users).where(eq(users.id, userId))
  );
  return {
    id: user.id,
    email: user.email,
    handle: user.handle,
    avatarUrl: user.avatarId && getThumbnailUrl(dependencies, user.avatarId),
    role: user.role,
    locale: user.locale,
    points: user.points,
    walletBalance: user.walletBalance,
    isSuspended: user.suspendedAt !== null,
  };
}
