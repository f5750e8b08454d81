import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { GAME_ICON_VIEW_SIZE, getGameIconPath } from '@/components/ui/GameIcon';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { SkillState } from '@/lib/planner/prerequisites';

const STATE_COLORS: Record<SkillState, Record<'fill' | 'border' | 'glyph', ColorName>> = {
  locked: { fill: 'surfaceMuted', border: 'surfaceMuted', glyph: 'borderStrong' },
  available: { fill: 'surface', border: 'border', glyph: 'text' },
  learned: { fill: 'selected', border: 'accent', glyph: 'text' },
  maxed: { fill: 'accent', border: 'accent', glyph: 'onAccent' },
};

const VIEW_SIZE = 56;
const GLYPH_SIZE = 32;
const GLYPH_TRANSFORM = `translate(12 10) scale(${GLYPH_SIZE / GAME_ICON_VIEW_SIZE})`;

// A change of the border alone does not parse the path's transform again.
const GlyphPath = memo(function GlyphPath({ icon, fill }: { icon: string; fill: string }) {
  return <Path d={getGameIconPath(icon)} fill={fill} transform={GLYPH_TRANSFORM} />;
});

interface SkillGlyphProps {
  icon: string;
  state: SkillState;
  size: number;
  borderColor?: ColorName;
}

export const SkillGlyph = memo(function SkillGlyph(props: SkillGlyphProps) {
  const { icon, state, size, borderColor } = props;
  const { colors } = useTheme();
  const { fill, border, glyph } = STATE_COLORS[state];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
      <Rect
        x={1.5}
        y={1.5}
        width={VIEW_SIZE - 3}
        height={VIEW_SIZE - 3}
        rx={15}
        fill={colors[fill]}
        stroke={colors[borderColor ?? border]}
        strokeWidth={borderColor ? 2.5 : 1.75}
      />
      <GlyphPath icon={icon} fill={colors[glyph]} />
    </Svg>
  );
});
