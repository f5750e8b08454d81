import { memo, useMemo, useState, type Ref } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { SkillGlyph } from '@/components/planner/SkillGlyph';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import type { BuildEditorHandle } from '@/hooks/useBuildEditor';
import { t } from '@/lib/i18n';
import { getSkillLevel } from '@/lib/planner/build';
import { getCellOrigin, type GridMetrics } from '@/lib/planner/edgeRouting';
import { getSkillState } from '@/lib/planner/prerequisites';
import type { SkillNode } from '@/lib/planner/treeLayout';
import { isSkillRequired } from '@/stores/buildEditor';

const GLYPH_SIZE = 56;
const LONG_PRESS_MS = 400;
const MAX_TAP_DISTANCE = 12;
const MIN_WIDTH_OF_LARGE_LABEL = 88;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export function getTileHeight(fontScale: number): number {
  // The level badge's overhang and two lines of label grow with the font.
  return GLYPH_SIZE + Math.ceil(42 * Math.min(fontScale, MAX_FONT_SCALE));
}

interface LevelBadgeProps {
  level: number;
  maxLevel: number;
  isLocked: boolean;
}

const LevelBadge = memo(function LevelBadge({ level, maxLevel, isLocked }: LevelBadgeProps) {
  const hasLevels = level > 0;
  const color = hasLevels ? 'textInverse' : 'textMuted';
  return (
    <View
      className={`-mt-3 flex-row items-center gap-0.5 rounded-full border px-1.5 py-px ${hasLevels ? 'border-text bg-text' : 'border-border bg-surface'}`}
    >
      {isLocked && <Icon name="lock-closed" size={9} color={color} />}
      <FittedText variant="tab" color={color}>
        {level}/{maxLevel}
      </FittedText>
    </View>
  );
});

interface TileLabelProps {
  name: string;
  cellWidth: number;
  isLocked: boolean;
}

/** It is opaque, to hide the line that leaves the tile behind it. */
const TileLabel = memo(function TileLabel({ name, cellWidth, isLocked }: TileLabelProps) {
  return (
    <FittedText
      variant={cellWidth < MIN_WIDTH_OF_LARGE_LABEL ? 'tab' : 'smallLabel'}
      color={isLocked ? 'textMuted' : 'text'}
      numberOfLines={2}
      adjustsFontSizeToFit
      minimumFontScale={0.8}
      className="bg-surface py-0.5 text-center"
    >
      {name}
    </FittedText>
  );
});

interface SkillTileProps {
  editor: BuildEditorHandle;
  node: SkillNode;
  metrics: GridMetrics;
  /** Holds this tile's view while it is selected. */
  selectedTileRef: Ref<View>;
}

export function SkillTile({ editor, node, metrics, selectedTileRef }: SkillTileProps) {
  const { store, applyAction } = editor;
  const { skill } = node;
  const level = useStore(store, ({ build }) => getSkillLevel(build, skill.id));
  const state = useStore(store, ({ tree, build }) => getSkillState(tree, build, skill));
  const isSelected = useStore(store, ({ selectedSkill }) => selectedSkill === skill);
  const isRequired = useStore(store, (editorState) => isSkillRequired(editorState, skill));
  const [isPressed, setIsPressed] = useState(false);

  const gesture = useMemo(() => {
    const longPress = Gesture.LongPress()
      .withTestId(`skill-long-press-${skill.id}`)
      .runOnJS(true)
      .minDuration(LONG_PRESS_MS)
      .onBegin(() => setIsPressed(true))
      .onStart(() => applyAction({ type: 'removeLevel', skill }))
      .onFinalize(() => setIsPressed(false));
    const tap = Gesture.Tap()
      .withTestId(`skill-tap-${skill.id}`)
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => applyAction({ type: 'addLevel', skill }));
    return Gesture.Exclusive(longPress, tap);
  }, [skill, applyAction]);

  const { x, y } = getCellOrigin(node, metrics);
  const isLocked = state === 'locked';
  const selectSkill = () => store.getState().selectSkill(skill);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={isSelected ? selectedTileRef : undefined}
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
        onAccessibilityAction={selectSkill}
        onAccessibilityTap={selectSkill}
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
        <LevelBadge level={level} maxLevel={skill.maxLevel} isLocked={isLocked} />
        <TileLabel name={skill.name} cellWidth={metrics.cellWidth} isLocked={isLocked} />
      </View>
    </GestureDetector>
  );
}
