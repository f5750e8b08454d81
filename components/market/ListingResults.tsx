import { useScrollToTop } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, View, type FlatList } from 'react-native';

import { renderListingRow } from '@/components/market/ListingRow';
import { NoResults, type NoResultsActions } from '@/components/market/NoResults';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { useListActivity } from '@/hooks/useListActivity';
import {
  useListingSearch,
  type SearchData,
  type SearchPage,
  type SearchParameters,
} from '@/hooks/useListingSearch';
import { useTheme } from '@/hooks/useTheme';
import { hasErrorCode } from '@/lib/api/errors';
import { t } from '@/lib/i18n';
import { getListingKey, type Listing } from '@/lib/market/listingText';
import { formatDateTime } from '@/lib/time';

interface ListingResultsProps extends NoResultsActions {
  parameters: SearchParameters;
  /** `page` is the first page of the rows on show, if there is one. */
  renderHeader: (page: SearchPage | undefined) => ReactNode;
  /** Replaces pull to refresh, for a header with data of its own. */
  onRefresh?: () => Promise<unknown>;
}

/**
 * The live results of a search. The previous results stay up until the next arrive, so give it
 * a new `key` when they would mislead, as on another server.
 */
export function ListingResults({
  parameters,
  renderHeader,
  onRefresh,
  ...actions
}: ListingResultsProps) {
  const { colors } = useTheme();
  const listRef = useRef<FlatList<Listing>>(null);
  const { isListIdle, listHandlers } = useListActivity();
  const { query, showNewResults } = useListingSearch(parameters, isListIdle);
  useScrollToTop(listRef);

  const [previousData, setPreviousData] = useState<SearchData>();
  if (query.data && query.data !== previousData) setPreviousData(query.data);
  const fallbackData = previousData?.pages[0]?.items.length ? previousData : undefined;
  const page = (query.data ?? fallbackData)?.pages[0];
  const isShowingPrevious = !query.data && page !== undefined;
  const isSlow = hasErrorCode(query.error, 'timeout') && !query.isFetchNextPageError;
  const retryAction = { label: t('common.retry'), onPress: () => void query.refetch() };
  const failingSince = page?.items.length ? page.source.failingSince : null;

  const parametersHash = hashKey([parameters]);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [parametersHash]);

  return (
    <View className="flex-1">
      <PagedList
        ref={listRef}
        hasAds
        query={query}
        fallbackData={fallbackData}
        getKey={getListingKey}
        renderRow={renderListingRow}
        errorTitle={isSlow ? t('market.slowSearch') : undefined}
        emptyState={page ? <NoResults page={page} {...actions} /> : <View />}
        onRefresh={onRefresh}
        header={
          <>
            {page && isSlow && (
              <Banner
                tone="error"
                icon="hourglass-outline"
                message={t('market.slowSearch')}
                action={retryAction}
              />
            )}
            {isShowingPrevious && query.isError && !isSlow && (
              <Banner message={t('market.previousResults')} action={retryAction} />
            )}
            {failingSince && (
              <Banner message={t('market.sourceFailing', { time: formatDateTime(failingSince) })} />
            )}
            {renderHeader(page)}
          </>
        }
        {...listHandlers}
      />
      {isShowingPrevious && query.isFetching && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          className="absolute bottom-3 self-center rounded-full bg-tabBar p-2.5"
        >
          <ActivityIndicator aria-hidden color={colors.accent} />
        </View>
      )}
      {showNewResults && (
        <Button
          isCompact
          variant="dark"
          icon="arrow-up"
          label={t('market.newResults')}
          onPress={() => {
            showNewResults();
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
          }}
          className="absolute top-1 self-center"
        />
      )}
    </View>
  );
}
