import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/Text';
import { useImageSource } from '@/hooks/usePostImages';
import { useTheme } from '@/hooks/useTheme';
import type { PostImage } from '@/lib/community/types';
import { t } from '@/lib/i18n';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  image: PostImage;
  label: string;
  /** The size of the viewer's page. */
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Pinch or double-tap to zoom, and drag while zoomed. */
export function ZoomableImage(props: ZoomableImageProps) {
  const { image, label, width, height, isZoomed, onZoomChange } = props;
  const { colors } = useTheme();
  const source = useImageSource(image.id, 'full');
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const fitScale = Math.min(width / image.width, height / image.height);
  const fittedWidth = image.width * fitScale;
  const fittedHeight = image.height * fitScale;

  /** Limits an offset so that the image's edge cannot be dragged inside the page. */
  function clampOffset(offset: number, imageLength: number, pageLength: number): number {
    'worklet';
    const limit = Math.max(0, (imageLength * scale.get() - pageLength) / 2);
    return clamp(offset, -limit, limit);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, fittedWidth, width));
      offsetY.set(clampOffset(offsetY.get() + changeY, fittedHeight, height));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((width / 2 - x) * (nextScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (nextScale - 1)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), fittedWidth, width) },
      { translateY: clampOffset(offsetY.get(), fittedHeight, height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        className="items-center justify-center overflow-hidden px-8"
        style={{ width, height }}
      >
        {status === 'loading' && <ActivityIndicator color={colors.text} />}
        {status === 'failed' && <Text className="text-center">{t('community.viewer.failed')}</Text>}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
