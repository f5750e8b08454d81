import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { CardSlots } from '@/components/market/CardSlots';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/lib/api/client';
import { t } from '@/lib/i18n';
import { formatSignedNumber } from '@/lib/numberFormat';

type ListingProps = { listing: Schemas['ListingDetail'] };

function CardsSection({ listing: { slots, cards, server } }: ListingProps) {
  const navigation = useNavigation();
  if (slots === 0 && cards.length === 0) return null;
  const effects = new Set(
    cards.flatMap(({ name, effect }) => (effect ? `${name}: ${effect}` : [])),
  );
  return (
    <Card title={t('market.listing.cards')}>
      <CardSlots
        slotCount={slots}
        cards={cards}
        getCardAction={({ itemId, name }) =>
          itemId === null
            ? undefined
            : { label: name, onPress: () => navigation.navigate('Item', { itemId, name, server }) }
        }
      />
      {[...effects].map((effect) => (
        <Text key={effect} variant="caption" color="textMuted">
          {effect}
        </Text>
      ))}
    </Card>
  );
}

function OptionsSection({ listing: { options, enchants, grade, makerName } }: ListingProps) {
  const rows = [
    ...options.map(({ name, value }) => [name, value === null ? '' : formatSignedNumber(value)]),
    ...(grade ? [[t('market.listing.grade'), grade]] : []),
    ...(makerName ? [[t('market.listing.maker'), makerName]] : []),
  ];
  if (rows.length === 0 && enchants.length === 0) return null;
  return (
    <Card title={t('market.listing.options')}>
      {rows.map(([label, value], index) => (
        <View key={index} className="flex-row justify-between gap-3">
          <Text className="shrink">{label}</Text>
          <Text variant="bodyStrong" className="shrink">
            {value}
          </Text>
        </View>
      ))}
      {enchants.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {enchants.map((enchant, index) => (
            <View key={index} className="rounded-[10px] border border-border px-3 py-1.5">
              <Text variant="label">{enchant}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

/** A listing's cards, options and enchants, as far as they are known. */
export function ListingAttributes({ listing }: ListingProps) {
  // An item that belongs to a price variant without its details can hold no cards or options.
  const areDetailsMissing = !listing.hasDetails && listing.hasCards === null;
  return (
    <>
      {listing.cardEffect ? (
        <Card title={t('market.listing.cardEffect')}>
          <Text>{listing.cardEffect}</Text>
        </Card>
      ) : null}
      {areDetailsMissing ? (
        <Banner tone="info" message={t('market.listing.detailsPending')} />
      ) : (
        <CardsSection listing={listing} />
      )}
      <OptionsSection listing={listing} />
    </>
  );
}
