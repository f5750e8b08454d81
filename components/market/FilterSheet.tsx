import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PriceField } from '@/components/ui/PriceField';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/lib/i18n';
import { getSearchTextError, MAX_REFINE, type SearchFilters } from '@/lib/market/searchFilters';
import { formatNumber, formatSignedNumber } from '@/lib/numberFormat';
import { parsePrice } from '@/lib/priceParser';

function createDraft(filters: SearchFilters) {
  const {
    card = '',
    enchant = '',
    minRefine = 0,
    maxRefine = MAX_REFINE,
    minPrice,
    maxPrice,
  } = filters;
  return {
    card,
    enchant,
    minRefine,
    maxRefine,
    minPrice: minPrice ? formatNumber(minPrice) : '',
    maxPrice: maxPrice ? formatNumber(maxPrice) : '',
  };
}

interface FilterSheetProps {
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const [draft, setDraft] = useState(() => createDraft(filters));
  const updateDraft = (changes: Partial<typeof draft>) => setDraft({ ...draft, ...changes });

  const minPrice = parsePrice(draft.minPrice);
  const maxPrice = parsePrice(draft.maxPrice);
  const isPriceRangeReversed = (minPrice.price ?? 0) > (maxPrice.price ?? Infinity);
  const cardError = getSearchTextError(draft.card);
  const enchantError = getSearchTextError(draft.enchant);
  const hasError = Boolean(
    minPrice.error || maxPrice.error || isPriceRangeReversed || cardError || enchantError,
  );

  function applyDraft(): void {
    onClose();
    onApply({
      card: draft.card.trim() || undefined,
      enchant: draft.enchant.trim() || undefined,
      minRefine: draft.minRefine || undefined,
      maxRefine: draft.maxRefine < MAX_REFINE ? draft.maxRefine : undefined,
      minPrice: minPrice.price,
      maxPrice: maxPrice.price,
    });
  }

  return (
    <Sheet
      title={t('market.filters.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="outline"
            label={t('market.filters.reset')}
            onPress={() => setDraft(createDraft({}))}
            className="grow"
          />
          <Button
            label={t('market.filters.apply')}
            onPress={applyDraft}
            disabled={hasError}
            className="grow-[2]"
          />
        </>
      }
    >
      <View className="flex-row gap-2.5">
        <TextField
          label={t('market.filters.card')}
          placeholder={t('market.filters.cardPlaceholder')}
          value={draft.card}
          error={cardError}
          onChangeText={(card) => updateDraft({ card })}
          autoCorrect={false}
          className="flex-1"
        />
        <TextField
          label={t('market.filters.enchant')}
          placeholder={t('market.filters.enchantPlaceholder')}
          value={draft.enchant}
          error={enchantError}
          onChangeText={(enchant) => updateDraft({ enchant })}
          autoCorrect={false}
          className="flex-1"
        />
      </View>
      <Stepper
        label={t('market.filters.minRefine')}
        value={draft.minRefine}
        min={0}
        max={draft.maxRefine}
        formatValue={formatSignedNumber}
        onChange={(minRefine) => updateDraft({ minRefine })}
      />
      <Stepper
        label={t('market.filters.maxRefine')}
        value={draft.maxRefine}
        min={draft.minRefine}
        max={MAX_REFINE}
        formatValue={formatSignedNumber}
        onChange={(maxRefine) => updateDraft({ maxRefine })}
      />
      <PriceField
        label={t('market.filters.minPrice')}
        value={draft.minPrice}
        onChangeText={(text) => updateDraft({ minPrice: text })}
      />
      <PriceField
        label={t('market.filters.maxPrice')}
        value={draft.maxPrice}
        error={isPriceRangeReversed ? t('market.filters.priceOrder') : undefined}
        onChangeText={(text) => updateDraft({ maxPrice: text })}
      />
    </Sheet>
  );
}
