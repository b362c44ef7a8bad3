import { consumeSignInCode } from '../../core/sign-in-codes/sign-in-codes.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import type { CodeVerification, Tokens } from './schemas.ts';
import { createSession } from './sessions.ts';

/** The first sign-in with an email address creates its account. */
export async function signIn(
  dependencies: Dependencies,
  verification: CodeVerification
): Promise<Tokens> {
  const locale = await consumeSignInCode(dependencies, verification);

  return dependencies.database.transaction(async transaction => {
    const user = getOnlyRow(
      await transaction
        .insert(users)
        .values({ email: verification.email, locale, createdAt: dependencies.clock.now() })
        .onConflictDoUpdate({ target: users.email, set: { locale } })
        .returning({ id: users.id })
    );
    return createSession(dependencies, transaction, user.id);
  });
}
