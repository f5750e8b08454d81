import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/community/Avatar';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Author } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { formatTimeAgo } from '@/lib/time';

interface AuthorRowProps {
  /** Null when the account was deleted. */
  author: Author | null;
  createdAt: string;
  trailing?: ReactNode;
}

export function getAuthorName(author: Author | null): string {
  return author?.nickname ?? t('community.deletedUser');
}

export function AuthorRow({ author, createdAt, trailing }: AuthorRowProps) {
  const now = useCurrentTime();
  const isNarrow = useIsNarrow();
  const age = formatTimeAgo(createdAt, now);
  return (
    <View className="flex-row items-center gap-2">
      <Avatar nickname={author?.nickname} />
      <View className={`flex-1 ${isNarrow ? '' : 'flex-row items-center gap-1'}`}>
        <Text
          variant="captionStrong"
          color={author ? 'text' : 'textMuted'}
          numberOfLines={1}
          className="shrink"
        >
          {getAuthorName(author)}
        </Text>
        <Text variant="caption" color="textMuted" className="shrink-0">
          {isNarrow ? age : `· ${age}`}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
