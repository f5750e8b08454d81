import { useNavigation } from '@react-navigation/native';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { PriceBadge } from '@/components/market/PriceBadge';
import { Banner } from '@/components/ui/Banner';
import { ItemTile } from '@/components/ui/ItemTile';
import { Panel } from '@/components/ui/Panel';
import { Price } from '@/components/ui/Price';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTopDeals } from '@/hooks/useDeals';
import { getErrorMessage } from '@/lib/api/errors';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import { formatListingName, type Listing } from '@/lib/market/listingText';
import { formatOptionalNumber } from '@/lib/numberFormat';

// Two cards and the edge of a third, which shows that the row scrolls.
const CARD_WIDTH_SHARE = 0.39;
const NAME_INSET = 24;

function DealCard({ listing }: { listing: Listing }) {
  const navigation = useNavigation();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth * CARD_WIDTH_SHARE * fontScale;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Listing', { server: listing.server, listingId: listing.id })
      }
      className="rounded-card bg-surface p-3"
      style={{ minWidth: width }}
    >
      <View className="flex-row items-start justify-between gap-1 pb-2">
        <ItemTile icon={listing.icon} category={listing.category} size={52} />
        <PriceBadge listing={listing} />
      </View>
      <Text variant="subheading" numberOfLines={1} style={{ maxWidth: width - NAME_INSET }}>
        {formatListingName(listing)}
      </Text>
      <Price value={listing.price} />
      <Text variant="caption" color="textMuted">
        {t('prices.deals.usually', { price: formatOptionalNumber(listing.referencePrice) })}
      </Text>
    </Touchable>
  );
}

function DealSkeleton() {
  return (
    <View className="flex-row gap-2.5 p-gutter">
      {[0, 1].map((index) => (
        <View key={index} className="h-36 flex-1 gap-3 rounded-card bg-surface p-3">
          <SkeletonBlock className="h-[52px] w-[52px]" />
          <SkeletonBlock className="h-3.5 w-4/5" />
          <SkeletonBlock className="h-3.5 w-3/5" />
        </View>
      ))}
    </View>
  );
}

export function TopDeals({ server }: { server: GameServer }) {
  const navigation = useNavigation();
  const { data, error, refetch } = useTopDeals(server);

  function renderContent() {
    if (!data) {
      return (
        <Skeleton>
          <DealSkeleton />
        </Skeleton>
      );
    }
    if (data.items.length === 0) {
      return <Text className="p-4 text-center">{t('prices.deals.empty')}</Text>;
    }
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2.5 p-gutter"
      >
        {data.items.map((listing) => (
          <DealCard key={listing.id} listing={listing} />
        ))}
      </ScrollView>
    );
  }

  return (
    <View>
      <SectionHeader
        title={t('prices.deals.title')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Deals') }}
      />
      {error && !data ? (
        <Banner
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      ) : (
        <Panel>{renderContent()}</Panel>
      )}
    </View>
  );
}
