import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/theme';

const FILLS = { surface: 'bg-surface', muted: 'bg-surfaceMuted', accent: 'bg-accent', none: '' };

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  fill?: keyof typeof FILLS;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, fill = 'surface', color, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={`h-touch w-touch items-center justify-center rounded-full ${FILLS[fill]}`}
      {...props}
    >
      <Icon name={icon} size={22} color={color ?? (fill === 'accent' ? 'onAccent' : 'text')} />
    </Touchable>
  );
}
