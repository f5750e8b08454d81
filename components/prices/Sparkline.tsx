import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { createLinePath } from '@/lib/market/priceChart';

const WIDTH = 52;
const HEIGHT = 24;
const PADDING = 3;

export function Sparkline({ values, isRise }: { values: (number | null)[]; isRise: boolean }) {
  const { colors } = useTheme();
  const knownValues = values.filter((value) => value !== null);
  const max = Math.max(...knownValues);
  const range = max - Math.min(...knownValues);
  const positions = values.map((value, index) =>
    value === null
      ? null
      : {
          x: PADDING + (index / (values.length - 1)) * (WIDTH - 2 * PADDING),
          y: PADDING + (range ? (max - value) / range : 0.5) * (HEIGHT - 2 * PADDING),
        },
  );
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path
        d={createLinePath(positions)}
        fill="none"
        stroke={isRise ? colors.negative : colors.positive}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
