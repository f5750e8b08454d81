import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { RecentSearches } from '@/components/market/RecentSearches';
import { TopDeals } from '@/components/prices/TopDeals';
import { Watchlist } from '@/components/prices/Watchlist';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';

interface MarketOverviewProps {
  server: GameServer;
  onSearch: (query: string) => void;
  onSeeAll: () => void;
}

/** What the Market tab shows above the newest listings while nothing is searched. */
export function MarketOverview({ server, onSearch, onSeeAll }: MarketOverviewProps) {
  const navigation = useNavigation();
  return (
    <View className="-my-2">
      <RecentSearches onSelect={onSearch} />
      <TopDeals server={server} />
      <Watchlist server={server} />
      <View className="pt-2.5">
        <ListGroup>
          <ListRow
            icon="megaphone-outline"
            title={t('prices.megaphones.title')}
            subtitle={t('prices.megaphones.entryHint')}
            onPress={() => navigation.navigate('Megaphones')}
          />
        </ListGroup>
      </View>
      <SectionHeader
        title={t('market.justListed')}
        action={{ label: t('common.seeAll'), onPress: onSeeAll }}
      />
    </View>
  );
}
