import { modalOptions } from '@/components/layout/screenOptions';
import { SignInScreen } from './screens/SignInScreen';

export const authScreens = {
  SignIn: { screen: SignInScreen, options: modalOptions },
};
