import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Icon } from '@/components/Icon';
import { TabHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Touchable } from '@/components/Touchable';
import { useSetups } from '../api/hooks';
import { GallerySearchField } from '../components/GallerySearchField';
import { SetupGrid } from '../components/SetupGrid';
import { SortButton } from '../components/SortButton';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useNewSetupPrompt } from '../hooks/useNewSetupPrompt';

export function GalleryScreen(): ReactElement {
  const { t } = useTranslation(['setups', 'common']);
  const [sort, setSort] = useState<Schemas['SetupSort']>('hearts');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const setups = useSetups({ sort, search });
  const newSetupPrompt = useNewSetupPrompt();
  const noResults = {
    icon: SearchX,
    title: t('gallery.noResultsTitle'),
    message: t('gallery.noResultsMessage', { search }),
    action: { label: t('gallery.showAll'), onPress: () => setSearchText('') },
  };

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Gallery')}>
        <SortButton sort={sort} onSelect={setSort} />
      </TabHeader>
      <View className="flex-row items-center gap-2 px-4 pb-1">
        <GallerySearchField value={searchText} onChangeText={setSearchText} />
        <Touchable
          label={t('add')}
          onPress={newSetupPrompt.action.onPress}
          className="size-11 items-center justify-center rounded-full bg-primary"
        >
          <Icon icon={Plus} size={22} color="onPrimary" />
        </Touchable>
      </View>
      {/* The key returns a different list to the top. */}
      <SetupGrid
        key={`${sort}:${search}`}
        query={setups}
        empty={search ? noResults : newSetupPrompt}
      />
    </Screen>
  );
}
