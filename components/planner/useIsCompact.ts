import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_WIDTH = 350;

/** True on a screen that is narrow for its text size, where the controls would crowd the grid. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_LAYOUT_WIDTH;
}
