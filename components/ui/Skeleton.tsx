import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { t } from '@/lib/i18n';

/** A gray block; size it with `className`. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={`rounded-lg bg-border ${className}`} />;
}

/** The shape of a row with a tile, two lines and a figure. */
export function SkeletonRow() {
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-surface p-3">
      <SkeletonBlock className="h-12 w-12" />
      <View className="flex-1 gap-2.5 py-2">
        <SkeletonBlock className="h-3.5 w-3/5" />
        <SkeletonBlock className="h-3 w-4/5" />
      </View>
      <SkeletonBlock className="h-3.5 w-16" />
    </View>
  );
}

/** The shape of a card with a heading and two lines. */
export function SkeletonCard() {
  return (
    <View className="gap-3 rounded-card bg-surface px-3.5 py-4">
      <SkeletonBlock className="h-3.5 w-1/3" />
      <SkeletonBlock className="h-3 w-full" />
      <SkeletonBlock className="h-3 w-3/5" />
    </View>
  );
}

interface SkeletonProps {
  /** How many times `children` is repeated. */
  count?: number;
  children?: ReactNode;
}

/** A pulsing loading state. Reanimated holds it still when the phone asks for reduced motion. */
export function Skeleton({ count = 1, children = <SkeletonRow /> }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <View className="gap-2">
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="gap-2.5">
            {children}
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
