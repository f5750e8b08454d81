import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

const CHARACTER_WIDTH = 9;
const HORIZONTAL_PADDING = 60;

interface StatRowProps {
  stats: { label: string; value: string; color?: ColorName }[];
}

/** Figures side by side, or one under another when the longest would not fit its column. */
export function StatRow({ stats }: StatRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const longestValue = Math.max(...stats.map(({ value }) => value.length));
  const columnWidth = (width - HORIZONTAL_PADDING) / stats.length;
  const isStacked = longestValue * CHARACTER_WIDTH * fontScale > columnWidth;

  return (
    <View className={`rounded-card bg-surface py-2.5 ${isStacked ? 'gap-1 px-3.5' : 'flex-row'}`}>
      {stats.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          className={
            isStacked
              ? 'flex-row items-center justify-between'
              : `flex-1 items-center justify-between border-border px-1 ${index > 0 ? 'border-l' : ''}`
          }
        >
          <Text variant="caption" color="textMuted" className="text-center">
            {label}
          </Text>
          <Text variant="heading" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
