import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenFooter } from '@/components/layout/Screen';
import { PaginatedList } from '@/components/states/PaginatedList';
import { Skeleton } from '@/components/states/Skeleton';
import { useStaffGifts } from '../api/staffHooks';
import { StaffGiftRow } from '../components/StaffGiftRow';

export function StaffGiftsScreen(): ReactElement {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title={t('staff.title')} />
      <PaginatedList
        query={useStaffGifts()}
        renderItem={gift => <StaffGiftRow gift={gift} />}
        skeleton={<Skeleton className="h-[90px] rounded-card" />}
        empty={{ icon: Gift, title: t('catalog.emptyTitle'), message: t('staff.emptyMessage') }}
      />
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('form.createTitle')}
          onPress={() => navigation.navigate('GiftForm', {})}
        />
      </ScreenFooter>
    </Screen>
  );
}
