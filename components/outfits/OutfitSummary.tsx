import { useState } from 'react';
import { View } from 'react-native';

import { ServerSwitch } from '@/components/navigation/ServerSwitch';
import { CostumeThumbnail } from '@/components/outfits/CostumeThumbnail';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Price } from '@/components/ui/Price';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Gender } from '@/constants/outfits/types';
import { t } from '@/lib/i18n';
import type { CostumeItem } from '@/lib/outfits/equipment';
import { calculateOutfitTotal, getLowestPrice, type PricesByItemId } from '@/lib/outfits/pricing';
import { useSelectedServer } from '@/stores/preferences';

interface OutfitSummaryProps {
  items: CostumeItem[];
  gender: Gender;
  /** Undefined while no prices are known. */
  prices: PricesByItemId | undefined;
  onRemove: (item: CostumeItem) => void;
}

function TotalLine({ items, prices }: Pick<OutfitSummaryProps, 'items' | 'prices'>) {
  const server = useSelectedServer();
  const total =
    prices &&
    calculateOutfitTotal(
      items.map(({ id }) => id),
      prices,
    );
  const unlistedCount = total?.unlistedCount ?? 0;
  const notes = [t('outfits.itemCount', { count: items.length })];
  if (unlistedCount > 0) notes.push(t('outfits.unlistedCount', { count: unlistedCount }));
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="subheading">{t('outfits.total', { server })}</Text>
        <Text variant="caption" color="textMuted">
          {items.length > 0 ? notes.join(' · ') : t('outfits.noItems')}
        </Text>
      </View>
      {total?.price ? (
        <Price value={total.price} size="medium" />
      ) : (
        <Text variant="title" color="textMuted">
          —
        </Text>
      )}
    </View>
  );
}

function ItemRow({
  item,
  gender,
  prices,
  onRemove,
}: Omit<OutfitSummaryProps, 'items'> & { item: CostumeItem }) {
  const price = prices && getLowestPrice(prices, item.id);
  return (
    <View className="flex-row items-center gap-2.5">
      <CostumeThumbnail item={item} gender={gender} size={48} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={1}>
          {item.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {item.slots.map((slot) => t(`outfits.slots.${slot}`)).join(' · ')}
        </Text>
      </View>
      {price !== undefined && <Price value={price} />}
      {prices && price === undefined && (
        <Text variant="caption" color="textMuted">
          {t('outfits.notOnSale')}
        </Text>
      )}
      <IconButton
        icon="remove-circle-outline"
        fill="none"
        color="textMuted"
        label={t('outfits.removeItem', { name: item.name })}
        onPress={() => onRemove(item)}
      />
    </View>
  );
}

/** The outfit's total. It opens a sheet with each item's price and the game server switch. */
export function OutfitSummary({ items, ...props }: OutfitSummaryProps) {
  const [isOpen, setIsOpen] = useState(false);
  const totalLine = <TotalLine items={items} prices={props.prices} />;
  return (
    <>
      <Touchable
        accessibilityHint={t('outfits.summaryHint')}
        onPress={() => setIsOpen(true)}
        className="min-h-touch flex-row items-center gap-1.5 px-1"
      >
        {totalLine}
        <Icon name="chevron-up" size={18} color="textMuted" />
      </Touchable>
      {isOpen && (
        <Sheet
          title={t('outfits.summaryTitle')}
          onClose={() => setIsOpen(false)}
          footer={totalLine}
        >
          <View className="rounded-full border border-border">
            <ServerSwitch />
          </View>
          {items.map((item) => (
            <ItemRow key={item.id} item={item} {...props} />
          ))}
          <Text variant="caption" color="textMuted">
            {t(props.prices ? 'outfits.priceNote' : 'outfits.pricesUnavailable')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
