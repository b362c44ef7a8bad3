import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { TabHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { type Board, BOARDS } from '../api/hooks';
import { Leaderboard } from '../components/Leaderboard';

export function RankScreen(): ReactElement {
  const { t } = useTranslation(['leaderboard', 'ranks', 'badges', 'common']);
  const navigation = useNavigation();
  const [board, setBoard] = useState<Board>('points');

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Rank')}>
        <IconButton
          icon={Sparkles}
          variant="filled"
          label={t('ranks:title')}
          onPress={() => navigation.navigate('RankTitles')}
        />
        <IconButton
          icon={Award}
          variant="filled"
          label={t('badges:title')}
          onPress={() => navigation.navigate('Badges')}
        />
      </TabHeader>
      <SegmentedControl
        values={BOARDS}
        selectedValue={board}
        getLabel={value => t(`boards.${value}`)}
        onSelect={setBoard}
      />
      <Leaderboard key={board} board={board} />
    </Screen>
  );
}
