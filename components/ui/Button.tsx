import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useTheme } from '@/hooks/useTheme';

const VARIANTS = {
  primary: { fill: 'border-accent bg-accent', color: 'onAccent' },
  outline: { fill: 'border-accent bg-surface', color: 'text' },
  dark: { fill: 'border-text bg-text', color: 'textInverse' },
  muted: { fill: 'border-surfaceMuted bg-surfaceMuted', color: 'text' },
  destructive: { fill: 'border-negative bg-negative', color: 'textInverse' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isLoading, disabled } = props;
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const { fill, color } = VARIANTS[variant];
  const size = isCompact ? 'min-h-touch rounded-control' : 'min-h-button rounded-card';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 border py-1 ${isNarrow ? 'px-3' : 'px-4'} ${size} ${fill} ${props.className ?? ''}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isCompact || isNarrow ? 'subheading' : 'heading'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
