import { captureScreens } from './captureScreens';

captureScreens(
  'rank',
  { role: 'member', path: 'rank' },
  async ({ t, pressButton, pressTab, capture }) => {
    await capture('rank');
    await pressTab(t('leaderboard:boards.hearts'));
    await capture('rank-hearts');
    await pressButton(t('ranks:title'));
    await capture('rank-titles');
    await pressButton(t('actions.back'));
    await pressButton(t('badges:title'));
    await capture('badges');
    await pressButton(`${t('badges:names.founding_member')}, ${t('badges:earned')}`);
    await capture('badge-sheet');
  }
);

captureScreens('rank as a guest', { path: 'rank' }, ({ capture }) => capture('rank-guest'));
