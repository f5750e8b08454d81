import { AboutScreen } from '@/app/account/AboutScreen';
import { AccountScreen } from '@/app/account/AccountScreen';
import { BlockedUsersScreen } from '@/app/account/BlockedUsersScreen';
import { NotificationSettingsScreen } from '@/app/account/NotificationSettingsScreen';
import { SignInScreen } from '@/app/account/SignInScreen';
import { Stack, type ScreenPaths } from '@/app/navigation/stack';

export type AccountParamList = {
  SignIn: undefined;
  Account: undefined;
  NotificationSettings: undefined;
  BlockedUsers: undefined;
  About: undefined;
};

export const accountScreens = (
  <>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      // It changes the account, so it must outlive that change.
      layout={({ children }) => children}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);

export const ACCOUNT_PATHS: ScreenPaths = {
  SignIn: 'sign-in',
  Account: 'account',
  NotificationSettings: 'account/notifications',
  BlockedUsers: 'account/blocked-users',
  About: 'about',
};
