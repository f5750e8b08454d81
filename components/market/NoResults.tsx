import { EmptyState } from '@/components/ui/EmptyState';
import type { SearchPage } from '@/hooks/useListingSearch';
import { t } from '@/lib/i18n';
import { formatDateTime } from '@/lib/time';

export interface NoResultsActions {
  onCreateAlert?: () => void;
  /** Given while filters are set. */
  onClearFilters?: () => void;
  onSearch?: (query: string) => void;
}

/** Says why a search is empty, and offers the most useful next step. */
export function NoResults({
  page,
  onCreateAlert,
  onClearFilters,
  onSearch,
}: NoResultsActions & { page: SearchPage }) {
  const { source, isCrawlPending, didYouMean } = page;
  const alertAction = onCreateAlert && { label: t('market.createAlert'), onPress: onCreateAlert };
  const correctionAction =
    didYouMean && onSearch
      ? { label: t('market.didYouMean', { name: didYouMean }), onPress: () => onSearch(didYouMean) }
      : undefined;

  if (source.failingSince) {
    const message = t('market.sourceFailing', { time: formatDateTime(source.failingSince) });
    return (
      <EmptyState
        icon="warning-outline"
        title={t('market.sourceFailingTitle')}
        message={message}
        action={alertAction}
      />
    );
  }
  if (isCrawlPending) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t('market.checkingStalls')}
        message={t('market.checkingStallsHint')}
        action={correctionAction ?? alertAction}
      />
    );
  }
  if (onClearFilters) {
    return (
      <EmptyState
        icon="options-outline"
        title={t('market.noFilteredResults')}
        message={t('market.noFilteredResultsHint')}
        action={correctionAction ?? { label: t('market.filters.clear'), onPress: onClearFilters }}
      />
    );
  }
  if (!alertAction && !correctionAction) {
    return (
      <EmptyState
        icon="storefront-outline"
        title={t('market.emptyMarket')}
        message={t('market.emptyMarketHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t(correctionAction ? 'market.noFilteredResults' : 'market.noResults')}
      message={correctionAction ? undefined : t('market.noResultsHint')}
      action={correctionAction ?? alertAction}
    />
  );
}
