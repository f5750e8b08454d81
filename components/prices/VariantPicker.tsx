import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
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
  const [isOpen, setIsOpen] = useState(false);
  if (isPlain(value) && variants.every(isPlain)) return null;

  const label = formatVariant(value);
  const options = variants.map(({ refine, hasCards }) => ({
    value: { refine, hasCards },
    label: formatVariant({ refine, hasCards }),
  }));
  return (
    <View className="-my-1 flex-row">
      <Chip
        isSelected
        icon="chevron-down"
        label={label}
        accessibilityLabel={`${t('market.history.variant')}: ${label}`}
        disabled={options.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('market.history.variant')}
          options={options}
          value={options.find((option) => option.label === label)?.value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
