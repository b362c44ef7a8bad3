import { getNextStreakReminder } from './streakReminder';

const dayEndsAt = '2027-01-11T17:00:00Z';
const TODAY_EVENING_MS = Date.parse('2027-01-11T20:00:00+07:00');
const TOMORROW_EVENING_MS = Date.parse('2027-01-12T20:00:00+07:00');

it.each([
  ['this evening before a check-in', false, TODAY_EVENING_MS - 1, TODAY_EVENING_MS, 6],
  ['tomorrow after a check-in', true, TODAY_EVENING_MS - 1, TOMORROW_EVENING_MS, 6],
  ['tomorrow, with no streak, after 20:00', false, TODAY_EVENING_MS, TOMORROW_EVENING_MS, 0],
])('reminds %s', (_name, hasCheckedInToday, nowMs, timeMs, streak) => {
  expect(getNextStreakReminder({ streak: 6, hasCheckedInToday, dayEndsAt }, nowMs)).toEqual({
    timeMs,
    streak,
  });
});

it('schedules nothing in the past from an outdated account', () => {
  const state = { streak: 6, hasCheckedInToday: true, dayEndsAt };

  expect(getNextStreakReminder(state, TOMORROW_EVENING_MS)).toBeNull();
});
