import { sql } from 'drizzle-orm';
import { computeEmailHash } from '../../core/members/email-hash.ts';
import { consumeSignInCode } from '../../core/sign-in-codes/sign-in-codes.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { inheritSuspension } from './inherit-suspension.ts';
import type { CodeVerification, Tokens } from './schemas.ts';
import { createSession } from './sessions.ts';

/** The first sign-in with an email address creates its account. */
export async function signIn(
  dependencies: Dependencies,
  verification: CodeVerification
): Promise<Tokens> {
  const { database, clock, authSecret } = dependencies;
  const { email } = verification;
  const locale = await consumeSignInCode(dependencies, verification);

  return database.transaction(async transaction => {
    const user = getOnlyRow(
      await transaction
        .insert(users)
        .values({ email, locale, createdAt: clock.now() })
        .onConflictDoUpdate({ target: users.email, set: { locale } })
        // PostgreSQL leaves `xmax` at 0 in a row that the upsert inserted.
        .returning({ id: users.id, isCreated: sql<boolean>`xmax = 0` })
    );
    if (user.isCreated) {
      await inheritSuspension(transaction, user.id, computeEmailHash(authSecret, email));
    }
    return createSession(dependencies, transaction, user.id);
  });
}
