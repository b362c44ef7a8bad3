import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { SeeAllLink } from '@/components/SeeAllLink';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useMissions } from '../api/hooks';
import { isMissionComplete } from '../missionTypes';
import { MissionListSkeleton, MissionRow } from './MissionRow';

const PREVIEW_COUNT = 3;

/** The first few missions, the unfinished ones ahead of the rest. */
export function MissionPreview(): ReactElement {
  const { t } = useTranslation('rewards');
  const navigation = useNavigation();
  const query = useMissions();

  return (
    <Section
      title={t('missions.title')}
      accessory={<SeeAllLink onPress={() => navigation.navigate('Missions')} />}
    >
      <QueryBoundary query={query} skeleton={<MissionListSkeleton rowCount={PREVIEW_COUNT} />}>
        {missions =>
          [
            ...missions.filter(mission => !isMissionComplete(mission)),
            ...missions.filter(isMissionComplete),
          ]
            .slice(0, PREVIEW_COUNT)
            .map(mission => <MissionRow key={mission.key} mission={mission} />)
        }
      </QueryBoundary>
    </Section>
  );
}
