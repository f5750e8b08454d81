import { SignInScreen } from '@/app/account/SignInScreen';
import { Stack, type ScreenPaths } from '@/app/navigation/stack';

export type AccountParamList = {
  SignIn: undefined;
  Account: undefined;
};

export const accountScreens = (
  <>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </>
);

export const ACCOUNT_PATHS: ScreenPaths = { SignIn: 'sign-in' };
