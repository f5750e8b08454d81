import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getLocale } from '@/lib/i18n';

export const MAX_FONT_SCALE = 1.6;

// Poppins and Open Sans have no Hangul, and a fallback font would lose the weight.
const FONTS = {
  en: {
    body: 'font-body',
    bodyStrong: 'font-bodyStrong',
    label: 'font-label',
    heading: 'font-heading',
    display: 'font-display',
  },
  ko: {
    body: 'font-normal',
    bodyStrong: 'font-semibold',
    label: 'font-medium',
    heading: 'font-semibold',
    display: 'font-bold',
  },
};

const VARIANTS = {
  display: { font: 'display', size: 'text-[24px] leading-[34px]' },
  title: { font: 'heading', size: 'text-[18px] leading-[26px]' },
  heading: { font: 'heading', size: 'text-[15px] leading-[22px]' },
  subheading: { font: 'heading', size: 'text-[13px] leading-[20px]' },
  label: { font: 'label', size: 'text-[13px] leading-[20px]' },
  smallLabel: { font: 'label', size: 'text-[11px] leading-[16px]' },
  tab: { font: 'label', size: 'text-[10px] leading-[14px]' },
  badge: { font: 'heading', size: 'text-[11px] leading-[16px]' },
  body: { font: 'body', size: 'text-[14px] leading-[21px]' },
  bodyStrong: { font: 'bodyStrong', size: 'text-[14px] leading-[21px]' },
  caption: { font: 'body', size: 'text-[12px] leading-[18px]' },
  captionStrong: { font: 'bodyStrong', size: 'text-[12px] leading-[18px]' },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

/** All text. Set type and color with the props; `className` is for layout only. */
export function Text({ variant = 'body', color = 'text', className, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const { font, size } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      className={`web:break-keep ${FONTS[getLocale()][font]} ${size} ${className ?? ''}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
