import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import type { SearchPage } from '@/hooks/useListingSearch';
import type { Schemas } from '@/lib/api/client';
import { t } from '@/lib/i18n';
import { formatItemName, formatListingCount } from '@/lib/market/listingText';
import { formatOptionalNumber } from '@/lib/numberFormat';

interface SearchSummaryProps {
  page: SearchPage;
  onCreateAlert?: () => void;
  onSelectItem?: (item: Schemas['ListedItem']) => void;
}

/** The prices of all matches, and a chip per item when they span several. */
export function SearchSummary({ page, onCreateAlert, onSelectItem }: SearchSummaryProps) {
  const { summary, matchedItems, matchedItemCount } = page;
  return (
    <View>
      <StatRow
        stats={[
          {
            label: t('market.summary.lowest'),
            value: formatOptionalNumber(summary.min),
            color: 'positive',
          },
          { label: t('market.summary.median'), value: formatOptionalNumber(summary.median) },
          { label: t('market.summary.highest'), value: formatOptionalNumber(summary.max) },
        ]}
      />
      {onSelectItem && matchedItems.length > 1 && (
        <>
          <Text variant="caption" color="textMuted" className="px-0.5 pt-2">
            {t('market.severalItems', { count: matchedItemCount })}
          </Text>
          <ChipRow>
            {matchedItems.map((item) => (
              <Chip
                key={item.itemId}
                label={`${formatItemName(item.name, item.slots)} · ${item.listingCount}`}
                onPress={() => onSelectItem(item)}
              />
            ))}
          </ChipRow>
        </>
      )}
      {summary.count > 0 && (
        <View className="-mb-2">
          <SectionHeader
            title={formatListingCount(summary.count)}
            action={onCreateAlert && { label: t('market.alertMe'), onPress: onCreateAlert }}
          />
        </View>
      )}
    </View>
  );
}
