import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playTapHaptic } from '@/lib/haptics';

export interface SegmentedControlProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** "muted" when the control lies on a card or sheet. */
  fill?: 'surface' | 'muted';
  /**
   * Sizes the control to its labels. Set it in a row: on phones, Yoga stretches a row with
   * growing children over all of the available width, which pushes its siblings off the screen.
   */
  isInline?: boolean;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const { label, options, value, onChange, fill = 'surface', isInline } = props;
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
            className={`min-h-touch min-w-touch shrink py-1 ${isInline ? '' : 'grow'}`}
          >
            <View
              className={`min-h-9 items-center justify-center rounded-full ${isInline ? 'px-3' : 'px-1'} ${isSelected ? 'bg-text' : 'bg-transparent'}`}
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
