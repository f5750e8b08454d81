import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { AuthorRow } from '@/components/community/AuthorRow';
import { HiddenBadge } from '@/components/community/HiddenBadge';
import { ImageCollage } from '@/components/community/ImageCollage';
import { OptionsButton } from '@/components/community/OptionsButton';
import { SuspectRow } from '@/components/community/SuspectRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Post } from '@/lib/community/types';
import { t } from '@/lib/i18n';

interface PostCardProps {
  post: Post;
  onOpenOptions: (post: Post) => void;
}

export const PostCard = memo(function PostCard({ post, onOpenOptions }: PostCardProps) {
  const navigation = useNavigation();
  const openPost = () => navigation.navigate('PostDetail', { postId: post.id });
  return (
    <Card>
      <AuthorRow
        author={post.author}
        createdAt={post.createdAt}
        trailing={<OptionsButton type="post" onPress={() => onOpenOptions(post)} />}
      />
      <Touchable onPress={openPost} className="-my-2.5 min-h-touch justify-center gap-2.5 py-2.5">
        <View className="gap-1">
          <Text variant="heading" numberOfLines={2}>
            {post.title}
          </Text>
          {post.body !== '' && (
            <Text color="textMuted" numberOfLines={2}>
              {post.body.replace(/\s+/g, ' ')}
            </Text>
          )}
        </View>
        <SuspectRow post={post} />
      </Touchable>
      <ImageCollage images={post.images} />
      <Touchable
        onPress={openPost}
        className="-mb-3 -mt-2.5 min-h-touch flex-row items-center gap-1.5"
      >
        <Icon name="chatbubble-outline" size={16} color="textMuted" />
        <Text variant="label" color="textMuted" className="flex-1">
          {t('community.comments.count', { count: post.commentCount })}
        </Text>
        {post.state === 'hidden' && <HiddenBadge isUnderReview={post.isUnderReview} />}
      </Touchable>
    </Card>
  );
});

export function PostCardSkeleton() {
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="h-8 w-8 rounded-full bg-border" />
        <SkeletonBlock className="h-3 w-32" />
      </View>
      <SkeletonBlock className="h-4 w-4/5" />
      <SkeletonBlock className="h-3 w-full" />
      <SkeletonBlock className="h-3 w-2/5" />
    </Card>
  );
}
