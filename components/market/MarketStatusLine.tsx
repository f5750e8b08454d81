import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMarketStatus } from '@/hooks/useMarketStatus';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import { formatListingCount } from '@/lib/market/listingText';
import { joinFacts } from '@/lib/text';
import { formatTimeAgo } from '@/lib/time';

/** The size and age of a server's market. */
export function MarketStatusLine({ server }: { server: GameServer }) {
  const { data: status, isError } = useMarketStatus(server);
  const now = useCurrentTime();
  if (!status) return <View className="h-[18px]" />;

  const { listingCount, lastSuccessAt, failingSince } = status;
  const age = lastSuccessAt
    ? t('market.updated', { time: formatTimeAgo(lastSuccessAt, now) })
    : t('market.notCheckedYet');
  const isLive = lastSuccessAt && !failingSince && !isError;
  return (
    <View className="flex-row items-center gap-1.5 pl-0.5">
      <View className={`h-2 w-2 rounded-full ${isLive ? 'bg-positive' : 'bg-borderStrong'}`} />
      <Text variant="caption" color="textMuted" className="flex-1">
        {joinFacts([formatListingCount(listingCount), age])}
      </Text>
    </View>
  );
}
