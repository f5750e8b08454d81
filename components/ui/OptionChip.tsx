import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';

interface OptionChipProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isSelected?: boolean;
  /** Defaults to the label of the option with `value`. */
  label?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** A chip that shows the current option and opens a sheet of all of them. */
export function OptionChip<Value>(props: OptionChipProps<Value>) {
  const { isSelected, label, icon = 'chevron-down', disabled, ...sheetProps } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const chipLabel = label ?? options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        icon={icon}
        label={chipLabel}
        accessibilityLabel={chipLabel === title ? title : `${title}: ${chipLabel}`}
        disabled={disabled}
        isSelected={isSelected}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
