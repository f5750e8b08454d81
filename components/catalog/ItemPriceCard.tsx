import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { OfflineChip } from '@/components/ui/OfflineChip';
import { Price } from '@/components/ui/Price';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useItemPrices } from '@/hooks/useItemPrices';
import { getErrorMessage } from '@/lib/api/errors';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import { formatListingCount } from '@/lib/market/listingText';
import { useIsOffline } from '@/stores/connection';

/** The only part of an item page that needs a connection. */
export function ItemPriceCard({ server, itemId }: { server: GameServer; itemId: number }) {
  const query = useItemPrices(server, [itemId]);
  const isOffline = useIsOffline();
  const overview = query.data?.[itemId];

  function renderPrice(): ReactElement {
    if (overview?.lowestPrice) {
      return (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Price value={overview.lowestPrice} size="large" />
          <Text variant="caption" color="textMuted">
            {formatListingCount(overview.listingCount)}
          </Text>
        </View>
      );
    }
    if (overview) return <Text>{t('catalog.market.noListings')}</Text>;
    if (isOffline) return <OfflineChip hint={t('catalog.market.offline')} />;
    if (!query.isError) {
      return (
        <Skeleton>
          <SkeletonBlock className="my-1 h-7 w-40" />
        </Skeleton>
      );
    }
    return (
      <View role="alert" className="flex-row items-center gap-3">
        <Text className="flex-1">{getErrorMessage(query.error)}</Text>
        <TextButton label={t('common.retry')} onPress={() => query.refetch()} />
      </View>
    );
  }

  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row items-center gap-1.5">
          <Icon name="storefront-outline" size={14} color="textMuted" />
          <Text variant="label" color="textMuted">
            {t('catalog.market.lowestPrice', { server })}
          </Text>
        </View>
        {renderPrice()}
        {overview && <OfflineChip hasFailedRefresh={query.isError} />}
      </View>
    </Card>
  );
}
