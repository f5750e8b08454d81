import { useState } from 'react';
import { View } from 'react-native';

import { AuthorRow } from '@/components/community/AuthorRow';
import { CommentOptionsSheet } from '@/components/community/CommentOptionsSheet';
import { HiddenBadge } from '@/components/community/HiddenBadge';
import { OptionsButton } from '@/components/community/OptionsButton';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { useComments } from '@/hooks/useComments';
import { getErrorMessage } from '@/lib/api/errors';
import { flattenPages, getItemId } from '@/lib/api/paging';
import type { Post, PostComment } from '@/lib/community/types';
import { t } from '@/lib/i18n';

interface CommentThreadProps {
  post: Post;
  query: ReturnType<typeof useComments>;
}

/** The latest comments in reading order, under a button that loads earlier ones. */
export function CommentThread({ post, query }: CommentThreadProps) {
  const [optionsComment, setOptionsComment] = useState<PostComment | null>(null);
  const comments = flattenPages(query.data, getItemId).reverse();
  const retryAction = {
    label: t('common.retry'),
    onPress: () => (query.data ? query.fetchNextPage() : query.refetch()),
  };

  return (
    <Card title={t('community.comments.count', { count: post.commentCount })}>
      {query.isPending && (
        <Skeleton count={2}>
          <SkeletonBlock className="h-3 w-2/5" />
          <SkeletonBlock className="mb-2 h-3 w-4/5" />
        </Skeleton>
      )}
      {(query.isLoadingError || query.isFetchNextPageError) && (
        <Banner tone="error" message={getErrorMessage(query.error)} action={retryAction} />
      )}
      {query.hasNextPage && !query.isFetchNextPageError && (
        <Button
          isCompact
          variant="muted"
          label={t('community.comments.showEarlier')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      {query.data && comments.length === 0 && post.state === 'visible' && (
        <Text color="textMuted">{t('community.comments.empty')}</Text>
      )}
      {comments.map((comment) => (
        <View key={comment.id} className="border-t border-border pt-2.5">
          <AuthorRow
            author={comment.author}
            createdAt={comment.createdAt}
            trailing={
              <>
                {renderBadge(comment, post)}
                <OptionsButton type="comment" onPress={() => setOptionsComment(comment)} />
              </>
            }
          />
          <Text selectable className="pl-10">
            {comment.body}
          </Text>
        </View>
      ))}
      {optionsComment && (
        <CommentOptionsSheet comment={optionsComment} onClose={() => setOptionsComment(null)} />
      )}
    </Card>
  );
}

function renderBadge(comment: PostComment, post: Post) {
  if (comment.state === 'hidden') return <HiddenBadge />;
  const isByPostAuthor = comment.author !== null && comment.author.id === post.author?.id;
  return isByPostAuthor && <Badge tone="selected" label={t('community.comments.author')} />;
}
