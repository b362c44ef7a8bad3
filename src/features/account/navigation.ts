import { DeleteAccountScreen } from './screens/DeleteAccountScreen';

export const accountScreens = {
  DeleteAccount: { screen: DeleteAccountScreen },
};
