import { OptionChip } from '@/components/ui/OptionChip';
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

  const options = [
    { value: undefined, label: t('catalog.filters.any') },
    ...values.map((option) => ({ value: option, label: getLabel(option) })),
  ];
  return (
    <OptionChip
      title={title}
      label={value ? undefined : title}
      options={options}
      value={value}
      onChange={onChange}
      isSelected={value !== undefined}
    />
  );
}
