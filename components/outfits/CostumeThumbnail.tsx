import { memo } from 'react';

import { ThumbnailFrame } from '@/components/outfits/OutfitThumbnail';
import { ShapeCanvas } from '@/components/outfits/ShapeCanvas';
import { THUMBNAIL_VIEW_BOXES } from '@/constants/outfits/canvas';
import type { Gender } from '@/constants/outfits/types';
import { composeItemThumbnail } from '@/lib/outfits/composition';
import type { CostumeItem } from '@/lib/outfits/equipment';

interface CostumeThumbnailProps {
  item: CostumeItem;
  gender: Gender;
  size: number;
}

export const CostumeThumbnail = memo(function CostumeThumbnail({
  item,
  gender,
  size,
}: CostumeThumbnailProps) {
  const [slot = 'top'] = item.slots;
  const mannequinPart = slot === 'garment' || slot === 'costume' ? 'torso' : 'head';
  return (
    <ThumbnailFrame size={size}>
      <ShapeCanvas
        shapes={composeItemThumbnail(item.id, gender, mannequinPart)}
        viewBox={THUMBNAIL_VIEW_BOXES[slot]}
        width={size}
        height={size}
      />
    </ThumbnailFrame>
  );
});
