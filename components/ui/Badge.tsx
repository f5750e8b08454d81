import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const TONES = {
  accent: { fill: 'bg-accent', color: 'onAccent' },
  dark: { fill: 'bg-text', color: 'textInverse' },
  muted: { fill: 'bg-surfaceMuted', color: 'textMuted' },
  selected: { fill: 'bg-selected', color: 'positive' },
  warning: { fill: 'bg-warningSurface', color: 'text' },
  negative: { fill: 'bg-negativeSurface', color: 'negative' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  const { fill, color } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2 py-0.5 ${fill}`}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}
