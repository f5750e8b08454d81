import { View } from 'react-native';

import { CostumeThumbnail } from '@/components/outfits/CostumeThumbnail';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import type { Gender } from '@/constants/outfits/types';
import { t } from '@/lib/i18n';
import { formatCompactNumber } from '@/lib/numberFormat';
import type { CostumeItem } from '@/lib/outfits/equipment';
import { getLowestPrice, type PricesByItemId } from '@/lib/outfits/pricing';

function formatLowestPrice(price: number | undefined): string {
  return price === undefined
    ? t('outfits.notOnSale')
    : t('outfits.priceFrom', { amount: formatCompactNumber(price) });
}

interface CostumeGridProps {
  items: CostumeItem[];
  equippedItems: CostumeItem[];
  gender: Gender;
  /** Undefined while no prices are known. */
  prices: PricesByItemId | undefined;
  isLoadingPrices: boolean;
  onToggle: (item: CostumeItem) => void;
}

export function CostumeGrid({
  items,
  equippedItems,
  gender,
  prices,
  isLoadingPrices,
  onToggle,
}: CostumeGridProps) {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {items.map((item) => {
        const isEquipped = equippedItems.includes(item);
        return (
          <View key={item.id} className="w-1/3 p-1">
            <Touchable
              role="checkbox"
              aria-checked={isEquipped}
              onPress={() => onToggle(item)}
              className={`grow items-center rounded-card border-2 py-2 ${isEquipped ? 'border-accent bg-selected' : 'border-surface bg-surface'}`}
            >
              <CostumeThumbnail item={item} gender={gender} size={68} />
              <FittedText
                variant="subheading"
                numberOfLines={2}
                className="mb-auto mt-1 text-center"
              >
                {item.name}
              </FittedText>
              {prices && (
                <FittedText variant="caption" color="textMuted" className="text-center">
                  {formatLowestPrice(getLowestPrice(prices, item.id))}
                </FittedText>
              )}
              {isLoadingPrices && <SkeletonBlock className="my-1 h-2.5 w-14" />}
              {isEquipped && (
                <View className="absolute right-1 top-1 rounded-full bg-selected">
                  <Icon name="checkmark-circle" size={18} color="positive" />
                </View>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
