import { useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { CODE_LENGTH, extractCode } from '@/lib/account/validation';
import { t } from '@/lib/i18n';

export interface CodeInputHandle {
  clear: () => void;
}

interface CodeInputProps {
  ref: Ref<CodeInputHandle>;
  hasError: boolean;
  onChange: (code: string) => void;
}

/**
 * One cell per digit. The library cuts a cell's text to one character, which breaks paste and
 * autofill, so that limit is lifted and longer text is spread over the cells.
 */
export function CodeInput({ ref, hasError, onChange }: CodeInputProps) {
  const { colors, scheme } = useTheme();
  const cells = useRef<OtpTextInput>(null);
  const cellStyle = { ...styles.cell, color: colors.text };
  const joinedText = useRef('');
  const reportedCode = useRef('');
  useImperativeHandle(ref, () => ({ clear: () => cells.current?.clear() }));

  function handleJoinedText(text: string): void {
    joinedText.current = text;
    const isCode = text === extractCode(text);
    if (!isCode || text === reportedCode.current) return;
    reportedCode.current = text;
    onChange(text);
  }

  function handleCellText(text: string): void {
    if (/^\d?$/.test(text)) return;
    const pastedCode = extractCode(text);
    const isWholeCode = pastedCode.length === CODE_LENGTH;
    cells.current?.setValue(isWholeCode ? pastedCode : extractCode(joinedText.current));
  }

  /** The library drops text with a space or punctuation without calling its handlers. */
  function handleRawText(text: string): void {
    const code = extractCode(text);
    if (code && /[^0-9a-z]/i.test(text)) cells.current?.setValue(code);
  }

  /** The library throws on Backspace in a cell that follows one that was never filled. */
  function keepFocusBeforeGap(): void {
    const inputs = cells.current?.inputs ?? [];
    const firstEmptyIndex = joinedText.current.length;
    if (inputs.findIndex((input) => input.isFocused()) > firstEmptyIndex) {
      inputs[firstEmptyIndex]?.focus();
    }
  }

  return (
    <OtpTextInput
      ref={cells}
      autoFocus
      aria-label={t('account.code.digit')}
      inputCount={CODE_LENGTH}
      maxLength={undefined}
      keyboardType="number-pad"
      keyboardAppearance={scheme}
      autoComplete="one-time-code"
      maxFontSizeMultiplier={1.2}
      handleTextChange={handleJoinedText}
      handleCellTextChange={handleCellText}
      onChange={(event) => handleRawText(event.nativeEvent.text)}
      onFocus={() => requestAnimationFrame(keepFocusBeforeGap)}
      tintColor={hasError ? colors.negative : colors.text}
      offTintColor={hasError ? colors.negative : colors.borderStrong}
      containerStyle={styles.row}
      textInputStyle={cellStyle}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: 12,
    outlineWidth: 0,
    fontFamily: FONT_FAMILIES.heading,
    fontWeight: 'normal',
  },
});
