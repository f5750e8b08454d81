import type { ScreenPaths } from '@/app/navigation/stack';
import type { GameServer } from '@/lib/gameServer';

export type CommunityParamList = {
  PostDetail: { postId: string };
  NameCheck: { name?: string; server?: GameServer } | undefined;
};

export const communityScreens = <></>;

export const COMMUNITY_PATHS: ScreenPaths = {};
