import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { BannedNotice } from '@/components/community/BannedNotice';
import { PostCard, PostCardSkeleton } from '@/components/community/PostCard';
import { PostOptionsSheet } from '@/components/community/PostOptionsSheet';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePosts } from '@/hooks/usePosts';
import { getItemId } from '@/lib/api/paging';
import { validateLength } from '@/lib/community/postForm';
import type { Board, Post } from '@/lib/community/types';
import { t } from '@/lib/i18n';

export function BoardList({ board }: { board: Board }) {
  const navigation = useNavigation();
  const [typedText, setTypedText] = useState('');
  const [optionsPost, setOptionsPost] = useState<Post | null>(null);
  const debouncedText = useDebouncedValue(typedText.trim());
  const searchError = validateLength('query', debouncedText);
  const searchText = searchError ? '' : debouncedText;
  const query = usePosts(board, searchText);

  const renderRow = useCallback(
    (post: Post) => <PostCard post={post} onOpenOptions={setOptionsPost} />,
    [],
  );
  const openCompose = () => navigation.navigate('Compose', { board });

  const header = (
    <>
      <BannedNotice />
      <SearchField
        value={typedText}
        onChangeText={setTypedText}
        placeholder={t('community.search.placeholder', { board: t(`community.boards.${board}`) })}
      />
      {searchError && <Banner tone="error" message={searchError} />}
      {board === 'scam' && (
        <Banner
          tone="info"
          icon="shield-outline"
          message={t('community.nameCheck.invitation')}
          action={{
            label: t('community.nameCheck.title'),
            onPress: () => navigation.navigate('NameCheck'),
          }}
        />
      )}
    </>
  );
  const emptyState = searchText ? (
    <EmptyState
      icon="search-outline"
      title={t('community.search.emptyTitle')}
      message={t('community.search.emptyMessage')}
      action={{ label: t('common.clearSearch'), onPress: () => setTypedText('') }}
    />
  ) : (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('community.emptyTitle')}
      message={t(`community.boardDescriptions.${board}`)}
      action={{ label: t('community.compose.open'), onPress: openCompose }}
    />
  );

  return (
    <>
      <PagedList
        query={query}
        getKey={getItemId}
        renderRow={renderRow}
        header={header}
        emptyState={emptyState}
        skeletonRow={<PostCardSkeleton />}
        hasAds
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
      <FloatingButton
        icon="create-outline"
        label={t('community.compose.title')}
        onPress={openCompose}
      />
      {optionsPost && <PostOptionsSheet post={optionsPost} onClose={() => setOptionsPost(null)} />}
    </>
  );
}
