import { and, eq } from 'drizzle-orm';
import { memberColumns } from '../../core/members/member-summary.ts';
import { photoColumns, toPhoto } from '../../core/media/photo.ts';
import { splitPrizes } from '../../core/prizes/split-prizes.ts';
import { isSetupVisible } from '../../core/visibility/predicates.ts';
import { contests } from '../../platform/database/schema/contests.ts';
import { giveaways } from '../../platform/database/schema/giveaways.ts';
import { media } from '../../platform/database/schema/media.ts';
import { gearItems, setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import type { Locale } from '../../platform/locale.ts';
import { describeSchedule } from './describe-schedule.ts';
import type { SharedContent } from './render-share-page.ts';
import { texts } from './texts.ts';

type FindSharedContent = (
  dependencies: Dependencies,
  id: string,
  locale: Locale
) => Promise<SharedContent | null>;

export const findSharedSetup: FindSharedContent = async (dependencies, id, locale) => {
  const [row] = await dependencies.database
    .select({ setup: setups, owner: memberColumns, photo: photoColumns })
    .from(setups)
    .innerJoin(users, eq(users.id, setups.userId))
    .innerJoin(media, eq(media.id, setups.coverId))
    .where(and(eq(setups.id, id), isSetupVisible(undefined)));
  if (!row) return null;

  const gear = await dependencies.database
    .select()
    .from(gearItems)
    .where(eq(gearItems.setupId, id))
    .orderBy(gearItems.sortIndex);
  const text = texts[locale];
  return {
    kind: 'setup',
    title: row.setup.title,
    status: text.formatHeartCount(row.setup.heartCount),
    description: text.formatOwner(row.owner.handle),
    photo: toPhoto(dependencies, row.photo),
    listTitle: text.gear,
    listItems: gear.map(({ category, brand, model }) => ({
      label: text.gearCategories[category],
      text: `${brand} ${model}`.trim(),
    })),
  };
};

export const findSharedContest: FindSharedContent = async (dependencies, id, locale) => {
  const [row] = await dependencies.database
    .select({ contest: contests, photo: photoColumns })
    .from(contests)
    .innerJoin(media, eq(media.id, contests.coverId))
    .where(eq(contests.id, id));
  if (!row) return null;

  const text = texts[locale];
  return {
    kind: 'contest',
    title: row.contest.title,
    status: describeSchedule(row.contest, dependencies.clock.now(), locale),
    description: text.sponsorNotice,
    photo: toPhoto(dependencies, row.photo),
    listTitle: text.prizes,
    listItems: splitPrizes(row.contest.prizes).map((prize, index) => ({
      label: text.formatRank(index + 1),
      text: prize,
    })),
  };
};

export const findSharedGiveaway: FindSharedContent = async (dependencies, id, locale) => {
  // Named columns, so that the secret seed is never read.
  const { title, prize, endsAt, cancelReason } = giveaways;
  const [giveaway] = await dependencies.database
    .select({ title, prize, endsAt, cancelReason, photo: photoColumns })
    .from(giveaways)
    .innerJoin(media, eq(media.id, giveaways.imageId))
    .where(eq(giveaways.id, id));
  if (!giveaway) return null;

  const text = texts[locale];
  return {
    kind: 'giveaway',
    title: giveaway.title,
    status: describeSchedule(giveaway, dependencies.clock.now(), locale),
    description: text.sponsorNotice,
    photo: toPhoto(dependencies, giveaway.photo),
    listTitle: text.prizes,
    listItems: [{ text: giveaway.prize }],
  };
};
