import { randomUUID } from 'node:crypto';
import { addMinutes, subHours } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import { getMissionReferenceKey, MISSIONS } from '../../src/core/missions/missions.ts';
import { checkIn, getCheckInReward } from '../../src/features/check-ins/check-in.ts';
import { adjustWallet } from '../../src/features/wallet/adjust-wallet.ts';
import { ledgerEntries, missionEvents } from '../../src/platform/database/schema/points.ts';
import { users } from '../../src/platform/database/schema/users.ts';
import { getPeriod, type Period } from '../../src/platform/vietnam-time.ts';
import { createActivity } from '../factories/points.ts';
import type { SeedContext, SeedHandle } from './members.ts';

interface ActivityProfile {
  handle: SeedHandle;
  points: number;
  /** As of yesterday. */
  streak: number;
  /** The fraction of missions that the member finishes. */
  missionRate: number;
}

const activityProfiles: ActivityProfile[] = [
  { handle: 'minh_rgb', points: 12_000, streak: 118, missionRate: 1 },
  { handle: 'khoa_dev', points: 9300, streak: 64, missionRate: 0.95 },
  { handle: 'bao_ngoc', points: 7600, streak: 41, missionRate: 0.9 },
  { handle: 'thuylinh', points: 4700, streak: 33, missionRate: 0.85 },
  { handle: 'an_nhien', points: 4050, streak: 12, missionRate: 0.7 },
  { handle: 'quang_huy', points: 3500, streak: 19, missionRate: 0.6 },
  { handle: 'tuan_kb', points: 2600, streak: 3, missionRate: 0.6 },
  { handle: 'mai_decor', points: 1900, streak: 9, missionRate: 0.5 },
  { handle: 'long_audio', points: 1450, streak: 2, missionRate: 0.4 },
  { handle: 'linh_ng', points: 1000, streak: 6, missionRate: 0.6 },
  { handle: 'vy_pastel', points: 720, streak: 4, missionRate: 0.3 },
  { handle: 'duc_retro', points: 540, streak: 1, missionRate: 0.2 },
  { handle: 'trang_wfh', points: 330, streak: 5, missionRate: 0.1 },
  { handle: 'nam_saigon', points: 190, streak: 1, missionRate: 0.1 },
  { handle: 'hieu_cable', points: 100, streak: 2, missionRate: 0 },
];

const HISTORY_DAY_COUNT = 360;
const EARLIER_STREAK_LENGTH = 10;

interface HistoryEntry {
  delta: number;
  reason: 'checkin' | 'mission';
  referenceKey: string;
  createdAt: Date;
}

interface HistoryDay extends Period {
  /** The Monday of this day's week, if this day is its Sunday. */
  endingWeekStart: string | null;
}

/** From yesterday backwards. */
function listPastDays(now: Date): HistoryDay[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
    const day = getPeriod('day', subHours(now, 24 * (index + 1)));
    const week = getPeriod('week', day.startsAt);
    return { ...day, endingWeekStart: day.endsAt < week.endsAt ? null : week.startDate };
  });
}

function createHistory(profile: ActivityProfile, days: HistoryDay[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (const [dayIndex, day] of days.entries()) {
    if (entries.reduce((sum, entry) => sum + entry.delta, 0) >= profile.points) break;
    const createdAt = addMinutes(day.startsAt, 19 * 60 + ((dayIndex * 37) % 180));

    // Counts down to a missed day, then repeats with shorter streaks.
    const cycleLength = EARLIER_STREAK_LENGTH + 1;
    const streak =
      dayIndex <= profile.streak
        ? profile.streak - dayIndex
        : EARLIER_STREAK_LENGTH - ((dayIndex - profile.streak - 1) % cycleLength);
    if (dayIndex > 0 && streak > 0) {
      entries.push({
        delta: getCheckInReward(streak),
        reason: 'checkin',
        referenceKey: day.startDate,
        createdAt,
      });
    }

    for (const [missionIndex, { key, period, reward }] of MISSIONS.entries()) {
      const periodStart = { daily: day.startDate, weekly: day.endingWeekStart, once: null }[period];
      // Multiples of the golden ratio spread the finished missions evenly.
      if (!periodStart || ((dayIndex + missionIndex) * 0.618) % 1 >= profile.missionRate) continue;
      entries.push({
        delta: reward,
        reason: 'mission',
        referenceKey: getMissionReferenceKey(key, periodStart),
        createdAt: addMinutes(createdAt, 4 * (missionIndex + 1)),
      });
    }
  }
  return entries;
}

/** Months of history are written in bulk: one operation for each entry would take many seconds. */
async function insertHistory(
  { dependencies: { database }, userIds }: SeedContext,
  profile: ActivityProfile,
  days: HistoryDay[]
): Promise<void> {
  const userId = userIds[profile.handle];
  const entries = createHistory(profile, days);
  const points = entries.reduce((sum, entry) => sum + entry.delta, 0);
  await database.insert(ledgerEntries).values(entries.map(entry => ({ ...entry, userId })));
  await database
    .update(users)
    .set({
      points,
      walletBalance: points,
      celebratedPoints: points,
      streak: profile.streak - 1,
      lastCheckInDate: days[1]?.startDate,
    })
    .where(eq(users.id, userId));
}

/** Completes the paid missions' progress, so that later seeds do not pay those periods again. */
async function insertMissionEvents({ dependencies: { database } }: SeedContext): Promise<void> {
  for (const { key, target } of MISSIONS) {
    await database.execute(sql`
      insert into ${missionEvents} (user_id, mission_key, period_start, subject_id)
      select user_id, ${key}, split_part(reference_key, ':', 2)::date, gen_random_uuid()
      from ${ledgerEntries}, generate_series(1, ${target})
      where split_part(reference_key, ':', 1) = ${key}
    `);
  }
}

export async function seedPoints(context: SeedContext): Promise<void> {
  const { dependencies, now, userIds } = context;
  const days = listPastDays(now);
  await Promise.all(activityProfiles.map(profile => insertHistory(context, profile, days)));
  await insertMissionEvents(context);

  dependencies.clock.set(subHours(now, 24));
  await Promise.all(activityProfiles.map(({ handle }) => checkIn(dependencies, userIds[handle])));

  dependencies.clock.set(now);
  await createActivity(dependencies, { userId: userIds.linh_ng, type: 'heart_sent' });
  await createActivity(dependencies, { userId: userIds.linh_ng, type: 'heart_sent' });

  dependencies.clock.set(subHours(now, 50));
  await adjustWallet(dependencies, userIds.mod_ha, {
    id: randomUUID(),
    userId: userIds.linh_ng,
    delta: 30,
    reason: 'Bù điểm cho buổi đố vui bị gián đoạn',
  });
}
