import { getPeriod } from '../../platform/vietnam-time.ts';

export type ActivityType =
  'heart_sent' | 'contest_entered' | 'quiz_answered' | 'giveaway_joined' | 'setup_created';

export interface Mission {
  key: string;
  activity: ActivityType;
  period: 'daily' | 'weekly' | 'once';
  target: number;
  reward: number;
}

export const MISSIONS = [
  { key: 'daily_hearts', activity: 'heart_sent', period: 'daily', target: 3, reward: 20 },
  { key: 'weekly_hearts', activity: 'heart_sent', period: 'weekly', target: 20, reward: 30 },
  { key: 'enter_contest', activity: 'contest_entered', period: 'weekly', target: 1, reward: 50 },
  { key: 'answer_quiz', activity: 'quiz_answered', period: 'weekly', target: 1, reward: 30 },
  { key: 'join_giveaway', activity: 'giveaway_joined', period: 'weekly', target: 1, reward: 10 },
  { key: 'upload_setup', activity: 'setup_created', period: 'once', target: 1, reward: 50 },
] as const satisfies Mission[];

/** A one-time mission has a single period, which never ends. */
export function getMissionPeriod(
  { period }: Mission,
  now: Date
): { startDate: string; endsAt: Date | null } {
  if (period === 'once') return { startDate: '1970-01-01', endsAt: null };
  return getPeriod(period === 'daily' ? 'day' : 'week', now);
}

export const MISSION_KEYS = MISSIONS.map(mission => mission.key);

/** The `referenceKey` of the ledger entry that pays a mission for one period. */
export function getMissionReferenceKey(missionKey: string, periodStart: string): string {
  return `${missionKey}:${periodStart}`;
}
