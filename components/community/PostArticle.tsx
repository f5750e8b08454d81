import { useNavigation } from '@react-navigation/native';

import { AuthorRow } from '@/components/community/AuthorRow';
import { HiddenBadge } from '@/components/community/HiddenBadge';
import { ImageCollage } from '@/components/community/ImageCollage';
import { SuspectRow } from '@/components/community/SuspectRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Post } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { formatDateTime } from '@/lib/time';

/** A post in full. */
export function PostArticle({ post }: { post: Post }) {
  const navigation = useNavigation();
  const { isUnderReview, suspectName, server, editedAt } = post;
  const isHidden = post.state === 'hidden';
  return (
    <>
      {isHidden && (
        <Banner
          icon="eye-off-outline"
          message={t(`community.state.${isUnderReview ? 'underReviewHint' : 'hiddenHint'}`)}
        />
      )}
      <Card>
        <AuthorRow
          author={post.author}
          createdAt={post.createdAt}
          trailing={isHidden && <HiddenBadge isUnderReview={isUnderReview} />}
        />
        <Text role="heading" variant="title" selectable>
          {post.title}
        </Text>
        <SuspectRow post={post} />
        {post.body !== '' && <Text selectable>{post.body}</Text>}
        <ImageCollage images={post.images} />
        {editedAt && (
          <Text variant="caption" color="textMuted">
            {t('community.post.edited', { time: formatDateTime(editedAt) })}
          </Text>
        )}
        {suspectName && server && (
          <Button
            isCompact
            variant="outline"
            icon="shield-outline"
            label={t('community.post.checkName')}
            onPress={() => navigation.navigate('NameCheck', { name: suspectName, server })}
          />
        )}
      </Card>
    </>
  );
}
