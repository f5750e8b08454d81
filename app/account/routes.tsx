import type { ScreenPaths } from '@/app/navigation/stack';

export type AccountParamList = {
  SignIn: undefined;
  Account: undefined;
};

export const accountScreens = <></>;

export const ACCOUNT_PATHS: ScreenPaths = {};
