import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { PRICE_SCALE_COLORS } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';
import { t } from '@/lib/i18n';
import { getScaleFraction } from '@/lib/market/priceChart';
import { formatNumber } from '@/lib/numberFormat';

interface PricePositionCardProps {
  name: string;
  price: number;
  hasCards: boolean;
  position: Schemas['PricePosition'];
}

function renderLabel(label: string): ReactElement {
  return (
    <Text variant="caption" color="textMuted" className="shrink text-center">
      {label}
    </Text>
  );
}

export function PricePositionCard({ name, price, hasCards, position }: PricePositionCardProps) {
  const { sampleSize, min, median, max, cheaperCount } = position;
  const isNarrow = useIsNarrow();
  const medianLabel = renderLabel(
    t('market.listing.positionMedian', { price: formatNumber(median) }),
  );
  return (
    <Card title={t('market.listing.position', { count: sampleSize, name })}>
      <View aria-hidden className="h-4 justify-center px-2">
        <LinearGradient
          colors={PRICE_SCALE_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.scale}
        />
        <View>
          <View
            className="-ml-2 h-4 w-4 rounded-full border-2 border-surface bg-text"
            style={{ left: `${getScaleFraction(price, position) * 100}%` }}
          />
        </View>
      </View>
      <View>
        <View className="flex-row justify-between gap-x-2">
          {renderLabel(formatNumber(min))}
          {!isNarrow && medianLabel}
          {renderLabel(formatNumber(max))}
        </View>
        {isNarrow && medianLabel}
      </View>
      <Text variant="caption">
        {cheaperCount === 0
          ? t('market.listing.positionCheapest')
          : t('market.listing.positionCheaper', { count: cheaperCount })}
      </Text>
      {hasCards && (
        <Text variant="caption" color="textMuted" className="-mt-2">
          {t('market.listing.positionWithCards')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: 0, right: 0, height: 8, borderRadius: 4 },
});
