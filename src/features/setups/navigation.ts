import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { GearEditorScreen } from './screens/GearEditorScreen';
import { GearSetupsScreen } from './screens/GearSetupsScreen';
import { MySetupsScreen } from './screens/MySetupsScreen';
import { SetupDetailScreen } from './screens/SetupDetailScreen';
import { SetupEditorScreen } from './screens/SetupEditorScreen';

export const setupScreens = {
  SetupDetail: { screen: SetupDetailScreen, linking: 'setups/:setupId' },
  GearSetups: { screen: GearSetupsScreen, linking: 'gear/:brand' },
  MySetups: { screen: MySetupsScreen, layout: renderWithAccount, linking: 'me/setups' },
  SetupEditor: { screen: SetupEditorScreen, layout: renderWithAccount, options: modalOptions },
  GearEditor: { screen: GearEditorScreen, layout: renderWithAccount, options: modalOptions },
};
