import { RankTitlesScreen } from './screens/RankTitlesScreen';

export const rankScreens = {
  RankTitles: { screen: RankTitlesScreen, linking: 'rank-titles' },
};
