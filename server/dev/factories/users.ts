import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createSession } from '../../src/features/auth/sessions.ts';
import type { Tokens } from '../../src/features/auth/schemas.ts';
import { getOnlyRow } from '../../src/platform/database/results.ts';
import { users } from '../../src/platform/database/schema/users.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';

export interface TestUser extends Tokens {
  id: string;
  email: string;
  handle: string;
}

type UserOptions = Partial<typeof users.$inferInsert> & { handle?: string };

/** A registered, signed-in member. */
export function createMember(
  dependencies: Dependencies,
  options: UserOptions = {}
): Promise<TestUser> {
  const now = dependencies.clock.now();
  const handle = options.handle ?? `member_${randomBytes(4).toString('hex')}`;
  const email = options.email ?? `${handle}@example.com`;

  return dependencies.database.transaction(async transaction => {
    const { id } = getOnlyRow(
      await transaction
        .insert(users)
        .values({ locale: 'en', createdAt: now, registeredAt: now, ...options, handle, email })
        .returning({ id: users.id })
    );
    return { id, email, handle, ...(await createSession(dependencies, transaction, id)) };
  });
}

export function createStaff(
  dependencies: Dependencies,
  options: UserOptions = {}
): Promise<TestUser> {
  return createMember(dependencies, { ...options, role: 'staff' });
}

/** A new session for an existing account, such as a seeded one. */
export function signInAs(
  dependencies: Dependencies,
  { handle }: { handle: string }
): Promise<Tokens> {
  return dependencies.database.transaction(async transaction => {
    const user = getOnlyRow(await transaction.select().from(users).where(eq(users.handle, handle)));
    return createSession(dependencies, transaction, user.id);
  });
}
