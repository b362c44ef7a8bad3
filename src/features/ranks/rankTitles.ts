import { i18n } from '@/i18n/i18n';

export const RANK_TITLES = [
  { key: 'newcomer', minPoints: 0 },
  { key: 'tinkerer', minPoints: 100 },
  { key: 'builder', minPoints: 500 },
  { key: 'enthusiast', minPoints: 1500 },
  { key: 'master', minPoints: 4000 },
  { key: 'legend', minPoints: 10_000 },
] as const;

export type RankTitle = (typeof RANK_TITLES)[number];

interface RankProgress {
  title: RankTitle;
  /** Null at the highest title. */
  next: { title: RankTitle; remainingPoints: number } | null;
  /** The way from `title` to the next, from 0 to 1. */
  fraction: number;
}

export function getRankProgress(points: number): RankProgress {
  const title = RANK_TITLES.filter(({ minPoints }) => minPoints <= points).pop() ?? RANK_TITLES[0];
  const nextTitle = RANK_TITLES.find(({ minPoints }) => minPoints > points);
  if (!nextTitle) return { title, next: null, fraction: 1 };
  return {
    title,
    next: { title: nextTitle, remainingPoints: nextTitle.minPoints - points },
    fraction: (points - title.minPoints) / (nextTitle.minPoints - title.minPoints),
  };
}

export function getRankTitleName(points: number): string {
  return i18n.t(`ranks:titles.${getRankProgress(points).title.key}`);
}
