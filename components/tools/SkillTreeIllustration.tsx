import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SkillGlyph } from '@/components/planner/SkillGlyph';
import { useTheme } from '@/hooks/useTheme';

const SIZE = 116;
const GLYPH_SIZE = 48;
const LINES = 'M58 40V58M24 76V66Q24 58 32 58H84Q92 58 92 66V76';

export function SkillTreeIllustration() {
  const { colors } = useTheme();
  return (
    <View className="my-1 items-center justify-between" style={{ width: SIZE, height: SIZE }}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Path d={LINES} fill="none" stroke={colors.positive} strokeWidth={2.5} />
        </Svg>
      </View>
      <View>
        <SkillGlyph icon="sword-wound" state="maxed" size={GLYPH_SIZE} borderColor="positive" />
      </View>
      <View className="w-full flex-row justify-between">
        <SkillGlyph icon="fire-ring" state="available" size={GLYPH_SIZE} borderColor="positive" />
        <SkillGlyph icon="heart-plus" state="available" size={GLYPH_SIZE} borderColor="positive" />
      </View>
    </View>
  );
}
