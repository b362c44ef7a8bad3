import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useSetup } from '../api/hooks';
import { SetupForm } from '../components/editor/SetupForm';
import type { GearChange } from '../setupFormValues';

type SetupEditorParams = {
  setupId?: string;
  gearChange?: GearChange;
};

function ExistingSetupForm({
  setupId,
  gearChange,
}: SetupEditorParams & { setupId: string }): ReactElement {
  return (
    <QueryBoundary query={useSetup(setupId)} skeleton={<FormSkeleton />} waitsForFreshData>
      {setup => <SetupForm setup={setup} gearChange={gearChange} />}
    </QueryBoundary>
  );
}

export function SetupEditorScreen({ route }: StaticScreenProps<SetupEditorParams>): ReactElement {
  const { t } = useTranslation('setups');
  const { setupId, gearChange } = route.params;
  return (
    <Screen>
      <Header isModal title={t(setupId ? 'editor.editTitle' : 'editor.createTitle')} />
      {setupId ? (
        <ExistingSetupForm setupId={setupId} gearChange={gearChange} />
      ) : (
        <SetupForm gearChange={gearChange} />
      )}
    </Screen>
  );
}
