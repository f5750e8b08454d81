import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

interface HeaderBackgroundProps {
  tone?: 'gradient' | 'surface';
  children: ReactNode;
}

/** Paints a header and the safe area above it. */
export function HeaderBackground({ tone = 'gradient', children }: HeaderBackgroundProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`gap-2 px-gutter pb-2 ${tone === 'surface' ? 'bg-surface' : ''}`}
      style={{ paddingTop: insets.top + 8 }}
    >
      {tone === 'gradient' && (
        <LinearGradient
          colors={[colors.headerGradientStart, colors.background]}
          locations={[0.15, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
