import { Stack, type ScreenPaths } from '@/app/navigation/stack';
import { OutfitSimulatorScreen } from '@/app/outfits/OutfitSimulatorScreen';
import { SavedOutfitsScreen } from '@/app/outfits/SavedOutfitsScreen';

export type OutfitsParamList = {
  OutfitSimulator: { outfitId?: string } | undefined;
  SavedOutfits: undefined;
};

export const outfitsScreens = (
  <>
    <Stack.Screen name="OutfitSimulator" component={OutfitSimulatorScreen} />
    <Stack.Screen name="SavedOutfits" component={SavedOutfitsScreen} />
  </>
);

export const OUTFITS_PATHS: ScreenPaths = {
  OutfitSimulator: 'outfits/simulator',
  SavedOutfits: 'outfits',
};
