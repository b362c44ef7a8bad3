import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/client.ts';
import { type User, users } from '../../platform/database/schema/users.ts';

export async function setRole(
  database: Database,
  email: string,
  role: User['role']
): Promise<void> {
  const updated = await database
    .update(users)
    .set({ role })
    .where(eq(users.email, email))
    .returning({ id: users.id });
  if (updated.length === 0) {
    throw new Error(`No account has the email ${email}. Sign in with it in the app first.`);
  }
}
