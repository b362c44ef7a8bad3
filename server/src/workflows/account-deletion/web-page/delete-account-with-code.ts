import { eq } from 'drizzle-orm';
import { consumeSignInCode } from '../../../core/sign-in-codes/sign-in-codes.ts';
import { users } from '../../../platform/database/schema/users.ts';
import type { Dependencies } from '../../../platform/dependencies.ts';
import { deleteAccount } from '../delete-account.ts';

/** Also succeeds when no account has the email. */
export async function deleteAccountWithCode(
  dependencies: Dependencies,
  verification: { email: string; code: string }
): Promise<void> {
  await consumeSignInCode(dependencies, verification);
  const [user] = await dependencies.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, verification.email));
  if (user) await deleteAccount(dependencies, user.id);
}
