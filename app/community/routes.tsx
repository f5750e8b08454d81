import { ComposeScreen } from '@/app/community/ComposeScreen';
import { EditPostScreen } from '@/app/community/EditPostScreen';
import { NameCheckScreen } from '@/app/community/NameCheckScreen';
import { PostDetailScreen } from '@/app/community/PostDetailScreen';
import { Stack, type ScreenPaths } from '@/app/navigation/stack';
import { renderMemberLayout } from '@/components/community/MemberGate';
import type { Board } from '@/lib/community/types';
import { parseGameServer, type GameServer } from '@/lib/gameServer';
import { UUID_PATTERN } from '@/lib/linkParameters';

export type CommunityParamList = {
  PostDetail: { postId: string };
  Compose: { board: Board; server?: GameServer; suspectName?: string };
  EditPost: { postId: string };
  NameCheck: { name?: string; server?: GameServer } | undefined;
};

export const communityScreens = (
  <>
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="PostDetail" component={PostDetailScreen} />
      <Stack.Screen name="Compose" component={ComposeScreen} />
      <Stack.Screen name="NameCheck" component={NameCheckScreen} />
    </Stack.Group>
    <Stack.Screen name="EditPost" component={EditPostScreen} />
  </>
);

export const COMMUNITY_PATHS: ScreenPaths = {
  PostDetail: `posts/:postId${UUID_PATTERN}`,
  Compose: { path: 'compose/:board(free|tips|scam)', parse: { server: parseGameServer } },
  NameCheck: { path: 'name-check', parse: { server: parseGameServer } },
};
