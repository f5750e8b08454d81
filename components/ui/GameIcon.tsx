import Svg, { Path } from 'react-native-svg';

import iconPaths from '@/assets/game-icons/paths.json';

export const GAME_ICON_VIEW_SIZE = 512;

const PATHS_BY_NAME: Record<string, string> = iconPaths;

/** A newer server may name a glyph that this build lacks; it is drawn as a bag. */
export function getGameIconPath(name: string): string {
  return PATHS_BY_NAME[name] ?? iconPaths['swap-bag'];
}

interface GameIconProps {
  name: string;
  size: number;
  fill: string;
}

export function GameIcon({ name, size, fill }: GameIconProps) {
  const viewBox = `0 0 ${GAME_ICON_VIEW_SIZE} ${GAME_ICON_VIEW_SIZE}`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      <Path d={getGameIconPath(name)} fill={fill} />
    </Svg>
  );
}
