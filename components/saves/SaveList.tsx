import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { SaveOptionsSheet } from '@/components/saves/SaveOptionsSheet';
import { SaveRow } from '@/components/saves/SaveRow';
import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/EmptyState';
import { OfflineChip } from '@/components/ui/OfflineChip';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useSaves, useSaveSync } from '@/hooks/useSaves';
import { t } from '@/lib/i18n';
import { MAX_SAVES_PER_KIND, type Save, type SaveKind } from '@/lib/saves/saveKinds';

interface SaveListProps<Kind extends SaveKind> {
  kind: Kind;
  renderThumbnail: (save: Save<Kind>) => ReactNode;
  getSubtitle: (save: Save<Kind>) => string;
  onOpen: (save: Save<Kind>) => void;
  emptyState: ReactElement;
}

/** A screen's body: one kind's saves with their sync state, and rename, duplicate and delete. */
export function SaveList<Kind extends SaveKind>(props: SaveListProps<Kind>) {
  const { kind, renderThumbnail, getSubtitle, onOpen, emptyState } = props;
  const navigation = useNavigation();
  const { isSignedIn } = useAccountScope();
  const query = useSaves(kind);
  const sync = useSaveSync(kind);
  const refreshControl = useRefreshControl(isSignedIn ? sync.refetch : query.refetch);
  const [optionsSave, setOptionsSave] = useState<Save<Kind>>();
  const { saves = [], pendingIds = [], unreadableCount = 0 } = query.data ?? {};

  function renderWithoutRows(): ReactElement {
    if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
    return query.isPending || sync.isLoading ? <Skeleton count={4} /> : emptyState;
  }

  const notices = (
    <View className="gap-2">
      {isSignedIn && <OfflineChip hasFailedRefresh={sync.isError} hint={t('saves.offlineHint')} />}
      {!isSignedIn && saves.length > 0 && (
        <Banner
          tone="info"
          icon="phone-portrait-outline"
          message={t('saves.guestNotice')}
          action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      {sync.data?.isAccountFull && (
        <Banner message={t('saves.accountFull', { limit: MAX_SAVES_PER_KIND })} />
      )}
      {unreadableCount > 0 && (
        <Banner message={t('saves.unreadable', { count: unreadableCount })} />
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={saves}
        keyExtractor={(save) => save.id}
        renderItem={({ item: save }) => (
          <SaveRow
            save={save}
            thumbnail={renderThumbnail(save)}
            subtitle={getSubtitle(save)}
            isUnsynced={isSignedIn && !sync.isFetching && pendingIds.includes(save.id)}
            onOpen={() => onOpen(save)}
            onShowOptions={() => setOptionsSave(save)}
          />
        )}
        ListHeaderComponent={notices}
        ListEmptyComponent={renderWithoutRows()}
        refreshControl={refreshControl}
        contentContainerClassName="grow gap-2 px-gutter pb-4"
      />
      {optionsSave && (
        <SaveOptionsSheet
          kind={kind}
          save={optionsSave}
          onClose={() => setOptionsSave(undefined)}
        />
      )}
    </>
  );
}
