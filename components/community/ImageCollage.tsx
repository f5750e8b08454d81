import { useState } from 'react';
import { View } from 'react-native';

import { ImageViewer } from '@/components/community/ImageViewer';
import { Thumbnail } from '@/components/community/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import type { PostImage } from '@/lib/community/types';
import { t } from '@/lib/i18n';

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 1.9;
const TILE_ASPECT_RATIO = 1.4;

/** One row for up to two images. Otherwise two rows, with the larger tiles on top. */
function splitIntoRows(images: PostImage[]): PostImage[][] {
  const topCount = Math.floor(images.length / 2);
  return images.length <= 2 ? [images] : [images.slice(0, topCount), images.slice(topCount)];
}

function getRowAspectRatio([firstImage, ...otherImages]: PostImage[]): number {
  if (!firstImage || otherImages.length > 0) return (otherImages.length + 1) * TILE_ASPECT_RATIO;
  const aspectRatio = firstImage.width / firstImage.height;
  return Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** Up to five images. A tap opens the full-screen viewer. */
export function ImageCollage({ images }: { images: PostImage[] }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (images.length === 0) return null;

  function renderTile(image: PostImage) {
    const index = images.indexOf(image);
    return (
      <Touchable
        key={image.id}
        aria-label={t('community.viewer.image', { number: index + 1, total: images.length })}
        onPress={() => setOpenIndex(index)}
        className="flex-1"
      >
        <Thumbnail imageId={image.id} />
      </Touchable>
    );
  }

  return (
    <View className="gap-[3px] overflow-hidden rounded-control">
      {splitIntoRows(images).map((rowImages, rowIndex) => (
        <View
          key={rowIndex}
          className="flex-row gap-[3px]"
          style={{ aspectRatio: getRowAspectRatio(rowImages) }}
        >
          {rowImages.map(renderTile)}
        </View>
      ))}
      {openIndex !== null && (
        <ImageViewer images={images} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
