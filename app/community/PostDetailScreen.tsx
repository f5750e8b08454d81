import { useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { BannedNotice } from '@/components/community/BannedNotice';
import { CommentComposer } from '@/components/community/CommentComposer';
import { CommentThread } from '@/components/community/CommentThread';
import { PostArticle } from '@/components/community/PostArticle';
import { PostCardSkeleton } from '@/components/community/PostCard';
import { PostOptionsSheet } from '@/components/community/PostOptionsSheet';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { AdBanner } from '@/components/ui/AdBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useBanEnd } from '@/hooks/useCanWrite';
import { useComments } from '@/hooks/useComments';
import { usePost } from '@/hooks/usePosts';
import { hasErrorCode } from '@/lib/api/errors';
import type { Post } from '@/lib/community/types';
import { t } from '@/lib/i18n';

export function PostDetailScreen({ navigation, route }: ScreenProps<'PostDetail'>) {
  const { postId } = route.params;
  const postQuery = usePost(postId);
  const commentsQuery = useComments(postId);
  const banEnd = useBanEnd();
  const [optionsPost, setOptionsPost] = useState<Post | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl(() =>
    Promise.all([postQuery.refetch(), commentsQuery.refetch()]),
  );
  const post = hasErrorCode(postQuery.error, 'not_found') ? undefined : postQuery.data;

  async function scrollToNewComment(): Promise<void> {
    await commentsQuery.refetch({ cancelRefetch: false });
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  const footer = banEnd ? (
    <View className="flex-1">
      <BannedNotice />
    </View>
  ) : (
    <CommentComposer postId={postId} onSent={scrollToNewComment} />
  );

  return (
    <Screen
      title={t(post ? `community.boards.${post.board}` : 'community.post.title')}
      actions={
        post && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('community.options.title.post')}
            onPress={() => setOptionsPost(post)}
          />
        )
      }
      footer={post?.state === 'visible' && footer}
    >
      <ScrollBody ref={scrollRef} refreshControl={refreshControl} keyboardDismissMode="on-drag">
        <QueryContent
          query={postQuery}
          skeleton={
            <Skeleton count={2}>
              <PostCardSkeleton />
            </Skeleton>
          }
          notFoundState={
            <EmptyState
              icon="eye-off-outline"
              title={t('community.post.unavailableTitle')}
              message={t('community.post.unavailableMessage')}
              action={{ label: t('community.post.leave'), onPress: navigation.goBack }}
            />
          }
        >
          {(loadedPost) => (
            <>
              <PostArticle post={loadedPost} />
              <AdBanner placement="detail" />
              <CommentThread post={loadedPost} query={commentsQuery} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
      {optionsPost && (
        <PostOptionsSheet
          post={optionsPost}
          onClose={() => setOptionsPost(null)}
          onRemoved={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
    </Screen>
  );
}
