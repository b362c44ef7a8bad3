import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenFooter } from '@/components/layout/Screen';
import { ContestList } from '../components/ContestList';
import { StaffContestCard } from '../components/StaffContestCard';

export function StaffContestsScreen(): ReactElement {
  const { t } = useTranslation(['contests', 'common']);
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title={t('common:tabs.Contests')} />
      <ContestList renderContest={contest => <StaffContestCard contest={contest} />} />
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('form.createTitle')}
          onPress={() => navigation.navigate('ContestForm', {})}
        />
      </ScreenFooter>
    </Screen>
  );
}
