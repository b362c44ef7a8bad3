import { z } from 'zod';
import { setRole } from '../features/auth/set-role.ts';
import { userRole } from '../platform/database/schema/users.ts';
import { EmailInput } from '../platform/http/schemas.ts';
import { runDatabaseCommand } from './run-database-command.ts';

const Arguments = z.tuple([z.enum(userRole.enumValues), EmailInput]);

await runDatabaseCommand(async database => {
  const parsed = Arguments.safeParse(process.argv.slice(2));
  if (!parsed.success) throw new Error('Expected one argument: the email address of the account.');

  const [role, email] = parsed.data;
  await setRole(database, email, role);
  console.log(`${email} now has the ${role} role.`);
});
