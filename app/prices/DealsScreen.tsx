import { useState } from 'react';

import { CategoryTiles } from '@/components/catalog/CategoryTiles';
import { renderListingRow } from '@/components/market/ListingRow';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useDeals } from '@/hooks/useDeals';
import { useOpenAlertEditor } from '@/hooks/useOpenAlertEditor';
import type { ItemCategory } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { getListingKey } from '@/lib/market/listingText';
import { useSelectedServer } from '@/stores/preferences';

const SUGGESTED_DISCOUNT_PERCENT = 20;

export function DealsScreen() {
  const server = useSelectedServer();
  const openAlertEditor = useOpenAlertEditor();
  const [category, setCategory] = useState<ItemCategory>();
  const createAlert = () =>
    openAlertEditor({ type: 'listing', server, minDiscountPercent: SUGGESTED_DISCOUNT_PERCENT });

  return (
    <Screen
      title={t('prices.deals.screenTitle', { server })}
      header={<CategoryTiles value={category} onChange={setCategory} />}
    >
      <PagedList
        hasAds
        query={useDeals(server, category)}
        getKey={getListingKey}
        renderRow={renderListingRow}
        header={
          <Text variant="caption" color="textMuted" className="px-0.5">
            {t('prices.deals.explanation')}
          </Text>
        }
        emptyState={
          <EmptyState
            icon="pricetag-outline"
            title={t('prices.deals.empty')}
            message={t('prices.deals.emptyHint')}
            action={{ label: t('market.createAlert'), onPress: createAlert }}
          />
        }
      />
    </Screen>
  );
}
