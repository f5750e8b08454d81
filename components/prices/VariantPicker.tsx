import { View } from 'react-native';

import { OptionChip } from '@/components/ui/OptionChip';
import type { PriceVariant } from '@/hooks/usePriceHistory';
import { t } from '@/lib/i18n';

function formatVariant({ refine, hasCards }: PriceVariant): string {
  return t(hasCards ? 'market.history.withCards' : 'market.history.withoutCards', { refine });
}

function isPlain({ refine, hasCards }: PriceVariant): boolean {
  return refine === 0 && !hasCards;
}

interface VariantPickerProps {
  /** The variants that have price points. */
  variants: PriceVariant[];
  value: PriceVariant;
  onChange: (variant: PriceVariant) => void;
}

export function VariantPicker({ variants, value, onChange }: VariantPickerProps) {
  if (isPlain(value) && variants.every(isPlain)) return null;

  const label = formatVariant(value);
  const options = variants.map(({ refine, hasCards }) => ({
    value: { refine, hasCards },
    label: formatVariant({ refine, hasCards }),
  }));
  return (
    <View className="-my-1 flex-row">
      <OptionChip
        isSelected
        title={t('market.history.variant')}
        label={label}
        options={options}
        value={options.find((option) => option.label === label)?.value ?? value}
        onChange={onChange}
        disabled={options.length === 0}
      />
    </View>
  );
}
