import { memo, useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { SkillGrid } from '@/components/planner/SkillGrid';
import { SkillPanel } from '@/components/planner/SkillPanel';
import { Text } from '@/components/ui/Text';
import type { BuildEditorHandle } from '@/hooks/useBuildEditor';
import type { SkillTree } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { formatJobName } from '@/lib/planner/messages';

function PanelOrHint({ editor }: { editor: BuildEditorHandle }) {
  const hasSelection = useStore(editor.store, (state) => state.selectedSkill !== null);
  if (hasSelection) return <SkillPanel editor={editor} />;
  return (
    <Text variant="caption" color="textMuted" className="px-gutter py-2 text-center">
      {t('planner.hint')}
    </Text>
  );
}

/** Keeps the selected tile in view when the panel opens or grows, which shrinks this view. */
function ScrollingGrids({ editor, tree }: { editor: BuildEditorHandle; tree: SkillTree }) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedTileRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealSelectedTile({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    selectedTileRef.current?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const y = Math.min(top, top + height - layout.height);
      if (y > scrollOffset.current) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      scrollEventThrottle={32}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={revealSelectedTile}
    >
      <View ref={contentRef} collapsable={false} className="gap-2.5 px-gutter pb-4 pt-1">
        {tree.tiers.map(({ name }, tier) => (
          <SkillGrid
            key={tier}
            editor={editor}
            tree={tree}
            tier={tier}
            title={tree.tiers.length > 1 ? formatJobName(name) : undefined}
            selectedTileRef={selectedTileRef}
          />
        ))}
      </View>
    </ScrollView>
  );
}

/** The scrolling grids of all tiers, over the selected skill's panel. */
export const SkillTreeView = memo(function SkillTreeView(props: { editor: BuildEditorHandle }) {
  const { editor } = props;
  const tree = useStore(editor.store, (state) => state.tree);
  return (
    <>
      <ScrollingGrids key={tree.id} editor={editor} tree={tree} />
      <PanelOrHint editor={editor} />
    </>
  );
});
