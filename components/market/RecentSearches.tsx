import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { t } from '@/lib/i18n';
import { clearRecentSearches, useRecentSearches } from '@/stores/recentSearches';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const queries = useRecentSearches((state) => state.queries);
  if (queries.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('market.recentSearches')}
        action={{ label: t('market.clearAll'), onPress: clearRecentSearches }}
      />
      <ChipRow>
        {queries.map((query) => (
          <Chip key={query} icon="time-outline" label={query} onPress={() => onSelect(query)} />
        ))}
      </ChipRow>
    </View>
  );
}
