import { users } from '../../src/platform/database/schema/users.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';
import { truncateTables } from '../databases.ts';
import { createFakeClock } from '../fake-clock.ts';
import { seedContests } from './contests.ts';
import { seedPoints } from './points.ts';
import { seedSetups } from './setups.ts';
import { seedGifts } from './gifts.ts';
import { seedGiveaways } from './giveaways.ts';
import { seedQuizzes } from './quizzes.ts';
import { seedFeed } from './feed.ts';
import { seedModeration } from './moderation.ts';
import { seedMembers } from './members.ts';
import { reorderTimelines } from './timelines.ts';

const featureSeeds = [
  seedPoints,
  seedContests,
  seedSetups,
  seedGifts,
  seedGiveaways,
  seedQuizzes,
  seedFeed,
  seedModeration,
];

export async function seedEmptyDatabase(realDependencies: Dependencies): Promise<void> {
  const { database } = realDependencies;
  if ((await database.$count(users)) > 0) return;

  const now = realDependencies.clock.now();
  const dependencies = { ...realDependencies, clock: createFakeClock(now) };
  try {
    const userIds = await seedMembers(dependencies, now);
    for (const seedFeature of featureSeeds) {
      dependencies.clock.set(now);
      await seedFeature({ dependencies, now, userIds });
    }
    await reorderTimelines({ dependencies, now, userIds });
  } catch (error) {
    // A partial seed would count as complete on the next start.
    await truncateTables(database);
    throw error;
  }
}
