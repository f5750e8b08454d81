import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';

interface OptionChipProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isSelected?: boolean;
  /** Defaults to the label of the option with `value`. */
  label?: string;
}

/** A chip that shows the current option and opens a sheet of all of them. */
export function OptionChip<Value>({ isSelected, label, ...sheetProps }: OptionChipProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const chipLabel = label ?? options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        icon="chevron-down"
        label={chipLabel}
        accessibilityLabel={`${title}: ${chipLabel}`}
        isSelected={isSelected}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
