import { Text as NativeText } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/lib/numberFormat';

const SIZES = {
  small: { amount: 'text-[15px] leading-[22px]', unit: 'text-[11px]' },
  medium: { amount: 'text-[20px] leading-[28px]', unit: 'text-[14px]' },
  large: { amount: 'text-[26px] leading-[36px]', unit: 'text-[18px]' },
};

interface PriceProps {
  value: number;
  size?: keyof typeof SIZES;
  color?: ColorName;
}

/** A whole price with its unit. It never shrinks, so the text beside it must. */
export function Price({ value, size = 'small', color = 'text' }: PriceProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`shrink-0 font-display ${SIZES[size].amount}`}
      style={{ color: colors[color] }}
    >
      {formatNumber(value)}
      <NativeText className={`font-label text-textMuted ${SIZES[size].unit}`}>
        {'\u00A0z'}
      </NativeText>
    </NativeText>
  );
}
