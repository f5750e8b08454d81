import { useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { ItemPickerSheet } from '@/components/catalog/ItemPicker';
import { CardSlots } from '@/components/market/CardSlots';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { ServerSwitch } from '@/components/navigation/ServerSwitch';
import { PriceCheckResults } from '@/components/prices/PriceCheckResults';
import { WatchButton } from '@/components/prices/WatchButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemTile } from '@/components/ui/ItemTile';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import type { ItemSummary } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { formatItemName } from '@/lib/market/listingText';
import { splitRefine } from '@/lib/market/refine';
import { MAX_REFINE } from '@/lib/market/searchFilters';
import { formatSignedNumber } from '@/lib/numberFormat';
import { useSelectedServer } from '@/stores/preferences';

const isCard = ({ type, subtype }: ItemSummary) => type === 'Card' && subtype !== 'Enchant';
const isRefinable = ({ type }: ItemSummary) => type === 'Weapon' || type === 'Armor';

export function PriceCheckScreen({ navigation }: ScreenProps<'PriceCheck'>) {
  const server = useSelectedServer();
  const [item, setItem] = useState<ItemSummary>();
  const [refine, setRefine] = useState(0);
  const [cards, setCards] = useState<ItemSummary[]>([]);
  const [openPicker, setOpenPicker] = useState<'item' | 'card'>();
  const closePicker = () => setOpenPicker(undefined);
  const isEquipment = item !== undefined && isRefinable(item);

  function selectItem(newItem: ItemSummary, query: string): void {
    const { refine: typedRefine = 0 } = splitRefine(query);
    setItem(newItem);
    setRefine(isRefinable(newItem) ? Math.min(typedRefine, MAX_REFINE) : 0);
    setCards([]);
  }

  function renderFooter(itemId: number) {
    return (
      <>
        <Button
          variant="outline"
          label={t('market.history.title')}
          onPress={() =>
            navigation.navigate('PriceHistory', {
              server,
              itemId,
              refine,
              hasCards: cards.length > 0,
            })
          }
          className="flex-1"
        />
        <Button
          label={t('market.history.seeListings')}
          onPress={() =>
            navigation.navigate('ItemListings', {
              server,
              itemId,
              refine: isEquipment ? refine : undefined,
            })
          }
          className="flex-1"
        />
      </>
    );
  }

  return (
    <Screen
      title={t('prices.check.title')}
      actions={<ServerSwitch isInline />}
      footer={item && renderFooter(item.id)}
    >
      <ScrollBody>
        {item ? (
          <>
            <Card className="pt-1.5">
              <View className="flex-row items-center gap-2">
                <View className="flex-1">
                  <ListRow
                    leading={<ItemTile icon={item.icon} category={item.category} />}
                    title={formatItemName(item.name, item.slots)}
                    subtitle={t('prices.check.changeItem')}
                    onPress={() => setOpenPicker('item')}
                  />
                </View>
                <WatchButton server={server} itemId={item.id} name={item.name} fill="muted" />
              </View>
              {isEquipment && (
                <Stepper
                  label={t('prices.check.refine')}
                  value={refine}
                  min={0}
                  max={MAX_REFINE}
                  formatValue={formatSignedNumber}
                  onChange={setRefine}
                />
              )}
              {item.slots > 0 && (
                <CardSlots
                  slotCount={item.slots}
                  cards={cards}
                  onAddCard={() => setOpenPicker('card')}
                  getCardAction={({ name }, index) => ({
                    label: t('prices.check.removeCard', { name }),
                    onPress: () => setCards(cards.filter((_, otherIndex) => otherIndex !== index)),
                  })}
                />
              )}
            </Card>
            <PriceCheckResults
              isEquipment={isEquipment}
              query={{ server, itemId: item.id, refine, cardIds: cards.map(({ id }) => id) }}
            />
          </>
        ) : (
          <EmptyState
            icon="pricetags-outline"
            title={t('prices.check.intro')}
            message={t('prices.check.introHint')}
            action={{ label: t('prices.check.pickItem'), onPress: () => setOpenPicker('item') }}
          />
        )}
      </ScrollBody>
      {openPicker === 'item' && (
        <ItemPickerSheet
          title={t('prices.check.pickItem')}
          onSelect={selectItem}
          onClose={closePicker}
        />
      )}
      {openPicker === 'card' && (
        <ItemPickerSheet
          title={t('prices.check.addCard')}
          isEligible={isCard}
          onSelect={(card) => setCards([...cards, card])}
          onClose={closePicker}
        />
      )}
    </Screen>
  );
}
