import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { useSetups } from '../api/hooks';
import { SetupGrid } from '../components/SetupGrid';
import { SortButton } from '../components/SortButton';
import { getGearName } from '../gear';
import { useNewSetupPrompt } from '../hooks/useNewSetupPrompt';

export function GearSetupsScreen({
  route,
}: StaticScreenProps<{ brand: string; model?: string }>): ReactElement {
  const { t } = useTranslation('setups');
  const { brand, model } = route.params;
  const [sort, setSort] = useState<Schemas['SetupSort']>('hearts');
  const setups = useSetups({ sort, brand, model });
  const newSetupPrompt = useNewSetupPrompt();

  return (
    <Screen>
      <Header title={t('gear.setupsTitle')} />
      <View className="flex-row items-center gap-3 px-4 pb-1">
        <Text variant="heading" role="heading" numberOfLines={3} className="flex-1">
          {getGearName({ brand, model })}
        </Text>
        <SortButton sort={sort} onSelect={setSort} />
      </View>
      <SetupGrid
        key={sort}
        query={setups}
        empty={{
          ...newSetupPrompt,
          title: t('gear.noSetupsTitle'),
          message: t('gear.noSetupsMessage'),
        }}
      />
    </Screen>
  );
}
