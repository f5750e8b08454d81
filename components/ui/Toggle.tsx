import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { playTapHaptic } from '@/lib/haptics';

interface ToggleProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playTapHaptic();
        onChange(!value);
      }}
      className="min-h-touch justify-center"
    >
      <View
        className={`h-7 w-12 justify-center rounded-full px-[3px] ${value ? 'items-end bg-accent' : 'items-start bg-borderStrong'}`}
      >
        <View
          className={`h-[22px] w-[22px] rounded-full ${value ? 'bg-onAccent' : 'bg-onTabBar'}`}
        />
      </View>
    </Touchable>
  );
}
