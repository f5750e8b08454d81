import { useFocusEffect } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconButtonProps } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import { registerFloatingButton } from '@/stores/floatingButton';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 84;

type FloatingButtonProps = Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'disabled'>;

export function FloatingButton({ icon, label, ...props }: FloatingButtonProps) {
  useFocusEffect(registerFloatingButton);
  return (
    // The backing keeps the list from showing through the dimmed button.
    <View className="absolute bottom-3 right-3.5 rounded-full bg-surface" style={SHADOWS.floating}>
      <Touchable
        aria-label={label}
        className="h-14 w-14 items-center justify-center rounded-full bg-accent"
        {...props}
      >
        <Icon name={icon} size={28} color="onAccent" />
      </Touchable>
    </View>
  );
}
