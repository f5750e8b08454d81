import { useState } from 'react';
import { View } from 'react-native';

import { Input, type InputProps } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField(props: TextFieldProps) {
  const { label, hint, error, className, onFocus, onBlur, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);

  useAnnouncement(error && `${label}: ${error}`);

  const border = error ? 'border-negative' : isFocused ? 'border-text' : 'border-borderStrong';
  const height = inputProps.multiline ? 'min-h-32 py-3' : 'min-h-12 py-2';
  return (
    <View className={`gap-1.5 ${className ?? ''}`}>
      <Text variant="label">{label}</Text>
      <Input
        aria-label={label}
        accessibilityHint={error || hint}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`rounded-control border-[1.5px] bg-surface px-3.5 ${height} ${border}`}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'negative' : 'textMuted'}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}
