import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Thumbnail } from '@/components/community/Thumbnail';
import { ZoomableImage } from '@/components/community/ZoomableImage';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import { ColorSchemeContext } from '@/hooks/useTheme';
import type { PostImage } from '@/lib/community/types';
import { t } from '@/lib/i18n';

interface ImageViewerProps {
  images: PostImage[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen pages of images, dark in both themes. Open while mounted. */
export function ImageViewer(props: ImageViewerProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={props.onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal lies outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <ColorSchemeContext value="dark">
          <ThemeScope>
            <ImagePager {...props} />
          </ThemeScope>
        </ColorSchemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

function ImagePager({ images, initialIndex, onClose }: ImageViewerProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<PostImage>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoomedIds, setZoomedIds] = useState<Record<string, boolean>>({});

  const isZoomed = images.some(({ id }, index) => index === currentIndex && zoomedIds[id]);

  function getLabel(index: number): string {
    return t('community.viewer.image', { number: index + 1, total: images.length });
  }

  return (
    <View onAccessibilityEscape={onClose} className="flex-1 bg-background">
      <FlatList
        ref={listRef}
        data={images}
        extraData={zoomedIds}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <ZoomableImage
            image={item}
            label={getLabel(index)}
            width={width}
            height={height}
            isZoomed={zoomedIds[item.id] ?? false}
            onZoomChange={(value) => setZoomedIds({ ...zoomedIds, [item.id]: value })}
          />
        )}
      />
      <View className="absolute left-gutter" style={{ top: insets.top + 8 }}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {images.length > 1 && (
        <View
          className="absolute items-center gap-2 self-center rounded-panel bg-surface px-3 pb-3 pt-2"
          style={{ bottom: insets.bottom + 16 }}
        >
          <View aria-live="polite">
            <Text variant="label">{getLabel(currentIndex)}</Text>
          </View>
          <View role="tablist" className="flex-row gap-2">
            {images.map((image, index) => (
              <Touchable
                key={image.id}
                role="tab"
                aria-label={getLabel(index)}
                aria-selected={index === currentIndex}
                onPress={() => listRef.current?.scrollToIndex({ index, animated: false })}
                className={`h-12 w-12 overflow-hidden rounded-control border-2 ${index === currentIndex ? 'border-accent' : 'border-surface'}`}
              >
                <Thumbnail imageId={image.id} />
              </Touchable>
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
