import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenFooter } from '@/components/layout/Screen';
import { PaginatedList } from '@/components/states/PaginatedList';
import { RowSkeleton } from '@/components/states/Skeleton';
import { useStaffPosts } from '../api/staffHooks';
import { StaffPostRow } from '../components/StaffPostRow';

export function StaffFeedScreen(): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title={t('title')} />
      <PaginatedList
        query={useStaffPosts()}
        renderItem={post => <StaffPostRow post={post} />}
        skeleton={<RowSkeleton />}
        empty={{
          icon: Newspaper,
          title: t('empty.latest.title'),
          message: t('staff.emptyMessage'),
        }}
      />
      <ScreenFooter>
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            className="flex-1"
            icon={FileUp}
            label={t('import.title')}
            onPress={() => navigation.navigate('PostImport')}
          />
          <Button
            className="flex-1"
            icon={Plus}
            label={t('form.createTitle')}
            onPress={() => navigation.navigate('PostForm', {})}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}
