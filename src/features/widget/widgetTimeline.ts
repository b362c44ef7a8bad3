import { millisecondsInDay } from 'date-fns/constants';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { getRankProgress, getRankTitleName } from '@/features/ranks/rankTitles';
import { formatNumber, formatWithPattern } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import type { WidgetContent, WidgetEntry } from '@/services/widget';

const APP_URL = 'deskglow://';

type Contest = Schemas['ContestSummary'];

/** A streak survives until the end of the first Vietnamese day without a check-in. */
function getStreakEndMs({ dayEndsAt, hasCheckedInToday }: Schemas['Account']): number {
  return Date.parse(dayEndsAt) + (hasCheckedInToday ? millisecondsInDay : 0);
}

function describeMember(account: Schemas['Account'], timeMs: number): WidgetContent['member'] {
  const { points } = account;
  const { next, fraction } = getRankProgress(points);
  const streak = timeMs < getStreakEndMs(account) ? account.streak : 0;
  return {
    points: formatNumber(points),
    pointsLabel: i18n.t('widget:points', { count: points }),
    rankTitle: getRankTitleName(points),
    nextRank: next
      ? i18n.t('widget:nextRank', {
          count: next.remainingPoints,
          title: getRankTitleName(next.title.minPoints),
        })
      : i18n.t('widget:highestRank'),
    rankFraction: fraction,
    streak: streak > 0 ? i18n.t('widget:streak', { count: streak }) : i18n.t('widget:noStreak'),
  };
}

function describeContest(contest: Contest | undefined): Omit<WidgetContent, 'member'> {
  if (!contest) {
    const title = i18n.t('widget:noContest.title');
    return { url: APP_URL, notice: { title, detail: i18n.t('widget:noContest.detail') } };
  }
  const deadline = formatWithPattern(contest.endsAt, i18n.t('widget:deadlinePattern'));
  return {
    url: `${APP_URL}contests/${contest.id}`,
    notice: { title: contest.title, detail: i18n.t('widget:closes', { deadline }) },
  };
}

/**
 * Has an entry for each deadline and for the end of the streak, so that the widget stays correct
 * while the app is closed. `contests` are open and ordered by deadline.
 */
export function createMemberTimeline(
  account: Schemas['Account'],
  contests: Contest[]
): WidgetEntry[] {
  const deviceNowMs = Date.now();
  const serverNowMs = getServerTime();
  const changeTimesMs = [
    ...contests.map(({ endsAt }) => Date.parse(endsAt)),
    getStreakEndMs(account),
  ]
    .filter(timeMs => timeMs > serverNowMs)
    .sort((first, second) => first - second);

  return [serverNowMs, ...new Set(changeTimesMs)].map(timeMs => ({
    // The system switches entries by the device clock.
    startsAtMs: deviceNowMs + (timeMs - serverNowMs),
    content: {
      member: describeMember(account, timeMs),
      ...describeContest(contests.find(({ endsAt }) => Date.parse(endsAt) > timeMs)),
    },
  }));
}

export function createGuestTimeline(): WidgetEntry[] {
  const notice = { title: i18n.t('widget:guest.title'), detail: i18n.t('widget:guest.detail') };
  return [{ startsAtMs: Date.now(), content: { url: `${APP_URL}me`, notice } }];
}
