import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SkillGlyph } from '@/components/planner/SkillGlyph';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TreeSkill } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import type { BuildAction } from '@/lib/planner/buildActions';
import { getCellOrigin, type GridMetrics } from '@/lib/planner/edgeRouting';
import type { SkillState } from '@/lib/planner/prerequisites';
import type { SkillNode } from '@/lib/planner/treeLayout';

const MAX_TILE_FONT_SCALE = 1.3;

const GLYPH_SIZE = 56;
const LONG_PRESS_MS = 400;
const MAX_TAP_DISTANCE = 12;
const MIN_WIDTH_OF_LARGE_LABEL = 88;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export function getTileHeight(fontScale: number): number {
  // The level badge's overhang and two lines of label grow with the font.
  return GLYPH_SIZE + Math.ceil(42 * Math.min(fontScale, MAX_TILE_FONT_SCALE));
}

export interface SkillHandlers {
  onAction: (action: BuildAction) => unknown;
  onSelect: (skill: TreeSkill) => void;
}

interface SkillTileProps extends SkillHandlers {
  node: SkillNode;
  metrics: GridMetrics;
  level: number;
  state: SkillState;
  isSelected: boolean;
  /** True for an unmet prerequisite of the selected skill. */
  isRequired: boolean;
}

export const SkillTile = memo(function SkillTile(props: SkillTileProps) {
  const { node, metrics, level, state, isSelected, isRequired, onAction, onSelect } = props;
  const { skill } = node;
  const [isPressed, setIsPressed] = useState(false);

  const gesture = useMemo(() => {
    const longPress = Gesture.LongPress()
      .withTestId(`skill-long-press-${skill.id}`)
      .runOnJS(true)
      .minDuration(LONG_PRESS_MS)
      .onBegin(() => setIsPressed(true))
      .onStart(() => onAction({ type: 'removeLevel', skill }))
      .onFinalize(() => setIsPressed(false));
    const tap = Gesture.Tap()
      .withTestId(`skill-tap-${skill.id}`)
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => onAction({ type: 'addLevel', skill }));
    return Gesture.Exclusive(longPress, tap);
  }, [skill, onAction]);

  const { x, y } = getCellOrigin(node, metrics);
  const hasLevels = level > 0;
  const badgeColor = hasLevels ? 'textInverse' : 'textMuted';
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t('planner.tile', {
          skill: skill.name,
          level,
          maxLevel: skill.maxLevel,
          state: t(`planner.states.${state}`),
        })}
        aria-selected={isSelected}
        // A screen reader's double tap only selects; the panel's buttons change the level.
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onSelect(skill)}
        onAccessibilityTap={() => onSelect(skill)}
        className="absolute items-center px-0.5"
        style={{ left: x, top: y, width: metrics.cellWidth, height: metrics.cellHeight }}
      >
        <View style={{ transform: [{ scale: isPressed ? 0.92 : 1 }] }}>
          <SkillGlyph
            icon={skill.icon}
            state={state}
            size={GLYPH_SIZE}
            borderColor={isSelected ? 'text' : isRequired ? 'warning' : undefined}
          />
          {skill.isQuest && (
            <View className="absolute -right-1 -top-1 h-[18px] w-[18px] items-center justify-center rounded-full bg-warning">
              <Icon name="star" size={11} color="onAccent" />
            </View>
          )}
        </View>
        <View
          className={`-mt-3 flex-row items-center gap-0.5 rounded-full border px-1.5 py-px ${hasLevels ? 'border-text bg-text' : 'border-border bg-surface'}`}
        >
          {state === 'locked' && <Icon name="lock-closed" size={9} color={badgeColor} />}
          <Text variant="tab" color={badgeColor} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
            {level}/{skill.maxLevel}
          </Text>
        </View>
        {/* The opaque label hides the line that leaves the tile behind it. */}
        <Text
          variant={metrics.cellWidth < MIN_WIDTH_OF_LARGE_LABEL ? 'tab' : 'smallLabel'}
          color={state === 'locked' ? 'textMuted' : 'text'}
          numberOfLines={2}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          className="bg-surface py-0.5 text-center"
        >
          {skill.name}
        </Text>
      </View>
    </GestureDetector>
  );
});
