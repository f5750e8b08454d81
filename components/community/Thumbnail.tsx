import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useImageSource } from '@/hooks/usePostImages';

/** Fills its parent, with an icon until the image has loaded. */
export const Thumbnail = memo(function Thumbnail({ imageId }: { imageId: string }) {
  const source = useImageSource(imageId, 'thumbnail');
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View aria-hidden className="flex-1 items-center justify-center bg-surfaceMuted">
      {!isLoaded && <Icon name="image-outline" size={24} color="borderStrong" />}
      <Image source={source} onLoad={() => setIsLoaded(true)} style={StyleSheet.absoluteFill} />
    </View>
  );
});
