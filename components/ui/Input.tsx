import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
}

/** A bare themed input. It has no `maxLength`, which would cut Korean input mid-syllable. */
export function Input({ className, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.positive}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      className={`font-body text-[15px] text-text web:break-keep web:outline-none ${className ?? ''}`}
      {...props}
    />
  );
}
