import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type FlatListProps, type ListRenderItem } from 'react-native';

import { AdBanner } from '@/components/ui/AdBanner';
import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/EmptyState';
import { OfflineChip } from '@/components/ui/OfflineChip';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { getErrorMessage } from '@/lib/api/errors';
import { flattenPages, type Page } from '@/lib/api/paging';
import { t } from '@/lib/i18n';

const FIRST_AD_INDEX = 2;
const AD_INTERVAL = 15;

interface PagedListProps<Item> extends Pick<
  FlatListProps<Item>,
  'onScroll' | 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'
> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** `getKey` and `renderRow` must be stable, or every row renders again with the screen. */
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Rows that stay up while `query` has no data of its own. */
  fallbackData?: InfiniteData<Page<Item>>;
  /** Names a failure that is no outage, so cached rows then get no Offline chip. */
  errorTitle?: string;
  header?: ReactNode;
  skeletonRow?: ReactNode;
  hasAds?: boolean;
  bottomPadding?: number;
  /** What a pull does, when it must reload more than `query`. */
  onRefresh?: () => Promise<unknown>;
  ref?: React.Ref<FlatList<Item>>;
}

/** An endless list with its loading, empty, error and offline states, and pull to refresh. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const {
    query,
    getKey,
    renderRow,
    emptyState,
    fallbackData,
    errorTitle,
    header,
    skeletonRow,
    hasAds,
    bottomPadding = 12,
    onRefresh = query.refetch,
    ...listProps
  } = props;
  const data = query.data ?? fallbackData;
  const items = useMemo(() => flattenPages(data, getKey), [data, getKey]);
  const hasFailedRefresh = query.isError && !query.isFetchNextPageError && !errorTitle;
  const refreshControl = useRefreshControl(onRefresh);

  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <View className="gap-2 pb-2">
        {renderRow(item)}
        {hasAds && index % AD_INTERVAL === FIRST_AD_INDEX && <AdBanner placement="list" />}
      </View>
    ),
    [renderRow, hasAds],
  );

  function renderWithoutRows(): ReactElement {
    if (query.data) return emptyState;
    if (query.isError)
      return <ErrorState title={errorTitle} error={query.error} onRetry={() => query.refetch()} />;
    return <Skeleton count={6}>{skeletonRow}</Skeleton>;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <Skeleton>{skeletonRow}</Skeleton>;
    if (!query.isFetchNextPageError) return null;
    const action = { label: t('common.retry'), onPress: () => query.fetchNextPage() };
    return <Banner tone="error" message={getErrorMessage(query.error)} action={action} />;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          {data && <OfflineChip hasFailedRefresh={hasFailedRefresh} />}
          {header}
        </View>
      }
      ListEmptyComponent={renderWithoutRows()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => {
        if (query.hasNextPage && !query.isError) void query.fetchNextPage({ cancelRefetch: false });
      }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 12, paddingBottom: bottomPadding }}
      {...listProps}
    />
  );
}
