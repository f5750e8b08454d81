import type { ArtView } from '@/constants/outfits/types';

/** The directions that the character faces, in the order of turning to the right. */
const FACINGS = ['front', 'right', 'back', 'left'] as const;
export type Facing = (typeof FACINGS)[number];

export const VIEWS_BY_FACING: Record<Facing, ArtView> = {
  front: 'front',
  right: 'side',
  back: 'back',
  left: 'side',
};

/** Turns by `stepCount` quarter turns; a negative count turns to the left. */
export function turnFacing(facing: Facing, stepCount: number): Facing {
  return FACINGS.at((FACINGS.indexOf(facing) + stepCount) % FACINGS.length) ?? facing;
}
