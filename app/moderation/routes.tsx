import type { ScreenPaths } from '@/app/navigation/stack';

export type ModerationParamList = {
  Moderation: undefined;
};

export const moderationScreens = <></>;

export const MODERATION_PATHS: ScreenPaths = {};
