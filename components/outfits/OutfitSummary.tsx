import { View } from 'react-native';

import { ServerSwitch } from '@/components/navigation/ServerSwitch';
import { CostumeThumbnail } from '@/components/outfits/CostumeThumbnail';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Price } from '@/components/ui/Price';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import type { Gender } from '@/constants/outfits/types';
import { t } from '@/lib/i18n';
import type { CostumeItem } from '@/lib/outfits/equipment';
import { calculateOutfitTotal, getLowestPrice, type PricesByItemId } from '@/lib/outfits/pricing';
import { useSelectedServer } from '@/stores/preferences';

interface OutfitTotalProps {
  items: CostumeItem[];
  /** Undefined while no prices are known. */
  prices: PricesByItemId | undefined;
}

interface OutfitSummarySheetProps extends OutfitTotalProps {
  gender: Gender;
  onRemove: (item: CostumeItem) => void;
  onClose: () => void;
}

function TotalLine({ items, prices }: OutfitTotalProps) {
  const server = useSelectedServer();
  const priceSize = useIsNarrow() ? 'small' : 'medium';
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
      {total && total.price > 0 && <Price value={total.price} size={priceSize} />}
    </View>
  );
}

function ItemRow({
  item,
  gender,
  prices,
  onRemove,
}: Omit<OutfitSummarySheetProps, 'items' | 'onClose'> & { item: CostumeItem }) {
  const price = prices && getLowestPrice(prices, item.id);
  const isNarrow = useIsNarrow();
  const priceLabel =
    price === undefined ? (
      prices && (
        <Text variant="caption" color="textMuted">
          {t('outfits.notOnSale')}
        </Text>
      )
    ) : (
      <Price value={price} />
    );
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
        {isNarrow && priceLabel}
      </View>
      {!isNarrow && priceLabel}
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

export function OutfitTotalButton({
  onPress,
  ...props
}: OutfitTotalProps & { onPress: () => void }) {
  return (
    <Touchable
      accessibilityHint={t('outfits.summaryHint')}
      onPress={onPress}
      className="min-h-touch flex-row items-center gap-1.5 px-1"
    >
      <TotalLine {...props} />
      <Icon name="chevron-up" size={18} color="textMuted" />
    </Touchable>
  );
}

/** Each item's price and the total, with the game server switch. */
export function OutfitSummarySheet({ items, onClose, ...props }: OutfitSummarySheetProps) {
  return (
    <Sheet
      title={t('outfits.summaryTitle')}
      onClose={onClose}
      footer={<TotalLine items={items} prices={props.prices} />}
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
  );
}
