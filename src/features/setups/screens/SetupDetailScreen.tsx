import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { ShareButton } from '@/components/ShareButton';
import { usePullToRefresh } from '@/components/states/usePullToRefresh';
import { useSetup } from '../api/hooks';
import { SetupMenuButton } from '../components/SetupMenuButton';
import { SetupOverview } from '../components/SetupOverview';

export function SetupDetailScreen({ route }: StaticScreenProps<{ setupId: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  return (
    <HeroScreen
      query={useSetup(route.params.setupId)}
      getTitle={setup => setup.title}
      renderActions={(setup, variant) => (
        <>
          <ShareButton title={setup.title} path={`setups/${setup.id}`} variant={variant} />
          <SetupMenuButton setup={setup} variant={variant} />
        </>
      )}
    >
      {(setup, onScroll) => (
        <ScrollView
          onScroll={onScroll}
          scrollEventThrottle={32}
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
        >
          <SetupOverview setup={setup} />
        </ScrollView>
      )}
    </HeroScreen>
  );
}
