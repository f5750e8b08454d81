import { Icon } from '@/components/ui/Icon';
import type { IconButtonProps } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 84;

type FloatingButtonProps = Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'disabled'>;

export function FloatingButton({ icon, label, ...props }: FloatingButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className="absolute bottom-3 right-3.5 h-14 w-14 items-center justify-center rounded-full bg-accent"
      style={SHADOWS.floating}
      {...props}
    >
      <Icon name={icon} size={28} color="onAccent" />
    </Touchable>
  );
}
