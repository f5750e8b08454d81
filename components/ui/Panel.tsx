import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** The mint gradient panel. */
export function Panel({ className, children, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View className={`overflow-hidden rounded-panel ${className ?? ''}`} {...props}>
      <LinearGradient
        colors={[colors.panelGradientStart, colors.panelGradientEnd]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
