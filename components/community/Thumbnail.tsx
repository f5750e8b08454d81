import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useImageSource } from '@/hooks/usePostImages';

const FADE_DURATION_MS = 150;

/** Fills its parent. The icon underneath shows while the image loads, or if it cannot. */
export function Thumbnail({ imageId }: { imageId: string }) {
  const source = useImageSource(imageId, 'thumbnail');
  return (
    <View aria-hidden className="flex-1 items-center justify-center bg-surfaceMuted">
      <Icon name="image-outline" size={24} color="borderStrong" />
      <Image
        source={source}
        recyclingKey={imageId}
        transition={FADE_DURATION_MS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
