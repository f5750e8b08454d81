import { ModerationScreen } from '@/app/moderation/ModerationScreen';
import { Stack, type ScreenPaths } from '@/app/navigation/stack';
import { renderMemberLayout } from '@/components/community/MemberGate';

export type ModerationParamList = {
  Moderation: undefined;
};

export const moderationScreens = (
  <Stack.Screen name="Moderation" component={ModerationScreen} layout={renderMemberLayout} />
);

export const MODERATION_PATHS: ScreenPaths = { Moderation: 'moderation' };
