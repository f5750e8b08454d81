import type { ScreenPaths } from '@/app/navigation/stack';

export type OutfitsParamList = {
  OutfitSimulator: { outfitId?: string } | undefined;
  SavedOutfits: undefined;
};

export const outfitsScreens = <></>;

export const OUTFITS_PATHS: ScreenPaths = {};
