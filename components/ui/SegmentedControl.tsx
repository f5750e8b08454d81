import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playTapHaptic } from '@/lib/haptics';

interface SegmentedControlProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** "muted" when the control lies on a card or sheet. */
  fill?: 'surface' | 'muted';
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const { label, options, value, onChange, fill = 'surface' } = props;
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row rounded-full px-1 ${fill === 'muted' ? 'bg-surfaceMuted' : 'bg-surface'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playTapHaptic();
              onChange(option.value);
            }}
            className="min-h-touch min-w-touch shrink grow py-1"
          >
            <View
              className={`grow items-center justify-center rounded-full px-3 ${isSelected ? 'bg-text' : 'bg-transparent'}`}
            >
              <Text
                variant="subheading"
                color={isSelected ? 'textInverse' : 'textMuted'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
