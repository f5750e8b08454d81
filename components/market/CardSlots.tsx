import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { GameIcon } from '@/components/ui/GameIcon';
import { Touchable } from '@/components/ui/Touchable';
import { TILE_COLORS } from '@/constants/theme';
import { t } from '@/lib/i18n';

const SLOTS_PER_ROW = 4;
const SLOT_CLASSES = 'min-h-14 flex-1 items-center justify-center rounded-control px-1 py-1.5';

interface CardSlotsProps<Card> {
  slotCount: number;
  cards: Card[];
  /** Returns what a tap on the card does, or undefined for nothing. */
  getCardAction: (card: Card, index: number) => { label: string; onPress: () => void } | undefined;
  onAddCard?: () => void;
}

export function CardSlots<Card extends { name: string }>({
  slotCount,
  cards,
  getCardAction,
  onAddCard,
}: CardSlotsProps<Card>) {
  const { fill, glyph } = TILE_COLORS.card;

  function renderSlot(index: number) {
    const card = cards[index];
    if (card) {
      const action = getCardAction(card, index);
      const Container = action ? Touchable : View;
      return (
        <Container
          key={index}
          aria-label={action?.label}
          onPress={action?.onPress}
          className={SLOT_CLASSES}
          style={{ backgroundColor: fill }}
        >
          <GameIcon name="card-random" size={22} fill={glyph} />
          <FittedText
            variant="smallLabel"
            numberOfLines={2}
            className="text-center"
            style={{ color: glyph }}
          >
            {card.name.replace(/ ?(Card|카드)$/, '')}
          </FittedText>
        </Container>
      );
    }
    if (index >= slotCount) return <View key={index} className={SLOT_CLASSES} />;
    const Container = onAddCard ? Touchable : View;
    return (
      <Container
        key={index}
        onPress={onAddCard}
        className={`${SLOT_CLASSES} border border-dashed border-borderStrong`}
      >
        <FittedText variant="smallLabel" color="textMuted" className="text-center">
          {t(onAddCard ? 'prices.check.addCard' : 'market.listing.emptySlot')}
        </FittedText>
      </Container>
    );
  }

  return (
    <View className="flex-row gap-2">
      {Array.from({ length: SLOTS_PER_ROW }, (_, index) => renderSlot(index))}
    </View>
  );
}
