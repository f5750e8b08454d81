import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, Text, type TextProps } from '@/components/ui/Text';

const MIN_WINDOW_WIDTH = 320;

/**
 * Text in a bar or tile that cannot grow wider. It follows the font scale only as far as the
 * window is wider than `MIN_WINDOW_WIDTH`, so a label that fits that width fits at any scale.
 */
export function FittedText(props: TextProps) {
  const widthRatio = useWindowDimensions().width / MIN_WINDOW_WIDTH;
  const maxMultiplier = Math.min(Math.max(widthRatio, 1), MAX_FONT_SCALE);
  return <Text maxFontSizeMultiplier={maxMultiplier} {...props} />;
}
