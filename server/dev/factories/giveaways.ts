import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { issueTicket } from '../../src/features/giveaways/issue-ticket.ts';
import { createGiveaway as saveGiveaway } from '../../src/features/giveaways/save-giveaway.ts';
import type { GiveawayInput, TicketSource } from '../../src/features/giveaways/schemas.ts';
import { giveaways } from '../../src/platform/database/schema/giveaways.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';
import { createPhoto } from './photos.ts';
import { createMember, createStaff } from './users.ts';

type GiveawayOptions = Partial<GiveawayInput> & { staffId?: string; demoPhoto?: string };

/** Open for another seven days, unless `options` say otherwise. */
export async function createGiveaway(
  dependencies: Dependencies,
  { staffId, demoPhoto, ...options }: GiveawayOptions = {}
): Promise<GiveawayInput & { id: string }> {
  const ownerId = staffId ?? (await createStaff(dependencies)).id;
  const input = {
    title: 'Tết wireless mouse',
    prize: 'Wireless mouse',
    rulesMd: 'One ticket for joining, and up to **three** bonus tickets.',
    imageUrl: (await createPhoto(dependencies, { ownerId, demoPhoto })).id,
    endsAt: addDays(dependencies.clock.now(), 7),
    ...options,
  };
  return { ...input, ...(await saveGiveaway(dependencies, ownerId, input)) };
}

interface TicketOptions {
  giveawayId: string;
  userId?: string;
  source?: TicketSource;
}

/** Joins an open giveaway, as a new member unless `userId` is given. */
export async function createTicket(
  dependencies: Dependencies,
  { giveawayId, userId, source = 'join' }: TicketOptions
): Promise<{ index: number; userId: string }> {
  const ownerId = userId ?? (await createMember(dependencies)).id;
  return { ...(await issueTicket(dependencies, ownerId, giveawayId, source)), userId: ownerId };
}

/** Writes columns that no operation can change, to simulate a dishonest operator. */
export async function overwriteGiveaway(
  { database }: Dependencies,
  { id, ...columns }: Partial<typeof giveaways.$inferInsert> & { id: string }
): Promise<void> {
  await database.update(giveaways).set(columns).where(eq(giveaways.id, id));
}
