import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { CharacterName } from '@/components/community/CharacterName';
import { PostCard, PostCardSkeleton } from '@/components/community/PostCard';
import { PostOptionsSheet } from '@/components/community/PostOptionsSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useNameCheck } from '@/hooks/usePosts';
import type { Post } from '@/lib/community/types';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';

interface NameCheckResultProps {
  name: string;
  server: GameServer;
}

export function NameCheckResult({ name, server }: NameCheckResultProps) {
  const navigation = useNavigation();
  const query = useNameCheck(name, server);
  const [optionsPost, setOptionsPost] = useState<Post | null>(null);

  function renderPost(post: Post) {
    return <PostCard key={post.id} post={post} onOpenOptions={setOptionsPost} />;
  }

  return (
    <QueryContent
      query={query}
      skeleton={
        <Skeleton count={2}>
          <PostCardSkeleton />
        </Skeleton>
      }
    >
      {({ exact, lookAlike }) => (
        <>
          <ReportSummary name={name} server={server} reportCount={exact.count} />
          {exact.posts.map(renderPost)}
          {lookAlike.count > 0 && (
            <View className="px-0.5 pt-2">
              <Text role="heading" variant="heading">
                {t('community.nameCheck.lookAlikes', { count: lookAlike.count })}
              </Text>
              <Text variant="caption" color="textMuted">
                {t('community.nameCheck.lookAlikeHint')}
              </Text>
            </View>
          )}
          {lookAlike.posts.map(renderPost)}
          <Button
            variant="outline"
            icon="flag-outline"
            label={t('community.nameCheck.report')}
            onPress={() =>
              navigation.navigate('Compose', { board: 'scam', suspectName: name, server })
            }
          />
          {optionsPost && (
            <PostOptionsSheet post={optionsPost} onClose={() => setOptionsPost(null)} />
          )}
        </>
      )}
    </QueryContent>
  );
}

/** A name without reports is drawn in neutral colors: that is no proof of honesty. */
function ReportSummary({
  name,
  server,
  reportCount,
}: NameCheckResultProps & { reportCount: number }) {
  const hasReports = reportCount > 0;
  return (
    <View
      aria-live="polite"
      className={`flex-row gap-3 rounded-card p-3.5 ${hasReports ? 'bg-warningSurface' : 'bg-surface'}`}
    >
      <Icon name={hasReports ? 'warning-outline' : 'search-outline'} size={26} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="title">
          {hasReports
            ? t('community.nameCheck.reports', { count: reportCount })
            : t('community.nameCheck.noReports')}
        </Text>
        <CharacterName name={`${name} · ${server}`} />
        <Text variant="caption">
          {t(`community.nameCheck.${hasReports ? 'reportsHint' : 'noReportsHint'}`)}
        </Text>
      </View>
    </View>
  );
}
