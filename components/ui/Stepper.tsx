import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

/** A labelled row with minus and plus buttons, for a card or sheet. */
export function Stepper(props: StepperProps) {
  const { label, value, min, max, step = 1, onChange, formatValue = String } = props;

  function changeValue(nextValue: number): void {
    // The focus stays on the button, so a screen reader would not say the new value.
    AccessibilityInfo.announceForAccessibility(`${label}: ${formatValue(nextValue)}`);
    onChange(nextValue);
  }

  return (
    <View className="flex-row items-center gap-1">
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <IconButton
        icon="remove"
        fill="muted"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <Text variant="heading" className="min-w-14 text-center">
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        fill="muted"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </View>
  );
}
