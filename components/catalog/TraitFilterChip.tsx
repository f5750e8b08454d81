import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { t } from '@/lib/i18n';

interface TraitFilterChipProps<Value> {
  title: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that shows one chosen value, or its title, and opens the choices in a sheet. */
export function TraitFilterChip<Value extends string>(props: TraitFilterChipProps<Value>) {
  const { title, values, getLabel, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: undefined, label: t('catalog.filters.any') },
    ...values.map((option) => ({ value: option, label: getLabel(option) })),
  ];
  return (
    <>
      <Chip
        label={value ? getLabel(value) : title}
        accessibilityLabel={value ? `${title}: ${getLabel(value)}` : title}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
