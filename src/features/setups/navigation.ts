import { SetupDetailScreen } from './screens/SetupDetailScreen';
import { SetupEditorScreen } from './screens/SetupEditorScreen';
import { MySetupsScreen } from './screens/MySetupsScreen';

export const setupScreens = {
  SetupDetail: { screen: SetupDetailScreen },
  SetupEditor: { screen: SetupEditorScreen },
  MySetups: { screen: MySetupsScreen },
};
