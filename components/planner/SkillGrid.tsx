import { useMemo, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { getTileHeight, SkillTile } from '@/components/planner/SkillTile';
import { Text } from '@/components/ui/Text';
import type { BuildEditorHandle } from '@/hooks/useBuildEditor';
import { useTheme } from '@/hooks/useTheme';
import type { SkillTree } from '@/lib/catalog/types';
import { getSkillLevel } from '@/lib/planner/build';
import { formatRoundedPath, routeEdge } from '@/lib/planner/edgeRouting';
import { COLUMN_COUNT, layOutTier, type SkillEdge } from '@/lib/planner/treeLayout';
import { isSkillRequired, type BuildEditorStore } from '@/stores/buildEditor';

const ROW_GAP = 22;
// The screen's gutter and the card's padding, on both sides.
const HORIZONTAL_INSET = 2 * (12 + 4);

interface PrerequisiteLineProps {
  store: BuildEditorStore;
  edge: SkillEdge;
  path: string;
}

function PrerequisiteLine({ store, edge, path }: PrerequisiteLineProps) {
  const { from, to, requiredLevel } = edge;
  const isMet = useStore(
    store,
    ({ build }) => getSkillLevel(build, from.skill.id) >= requiredLevel,
  );
  const isHighlighted = useStore(
    store,
    (state) => !isMet && (state.selectedSkill === to.skill || isSkillRequired(state, to.skill)),
  );
  const { colors } = useTheme();
  const unmetColor = isHighlighted ? colors.text : colors.borderStrong;
  return (
    <Path
      d={path}
      fill="none"
      stroke={isMet ? colors.positive : unmetColor}
      strokeWidth={isMet || isHighlighted ? 2 : 1.25}
      strokeOpacity={isMet || isHighlighted ? 1 : 0.7}
      strokeDasharray={isMet ? undefined : '3 3'}
    />
  );
}

interface SkillGridProps {
  editor: BuildEditorHandle;
  tree: SkillTree;
  tier: number;
  title?: string;
  selectedTileRef: Ref<View>;
}

/**
 * One class tier's skills, with a line to each from its prerequisites in that tier. Each tile and
 * line subscribes to its own state, so a tap does not render the grid.
 */
export function SkillGrid({ editor, tree, tier, title, selectedTileRef }: SkillGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - HORIZONTAL_INSET;

  const { nodes, lines, metrics, gridHeight } = useMemo(() => {
    const { nodes, edges, rowCount } = layOutTier(tree, tier);
    const cellHeight = getTileHeight(fontScale);
    const metrics = { cellWidth: gridWidth / COLUMN_COUNT, cellHeight, rowGap: ROW_GAP };
    const lines = edges.map((edge) => ({
      edge,
      path: formatRoundedPath(routeEdge(edge, nodes, metrics)),
    }));
    return { nodes, lines, metrics, gridHeight: rowCount * (cellHeight + ROW_GAP) - ROW_GAP };
  }, [tree, tier, gridWidth, fontScale]);

  if (nodes.length === 0) return null;
  return (
    <View className="gap-3 rounded-card bg-surface px-1 pb-2 pt-3.5">
      {title && (
        <Text role="heading" variant="heading" className="px-3">
          {title}
        </Text>
      )}
      <View style={{ height: gridHeight }}>
        <Svg aria-hidden width={gridWidth} height={gridHeight}>
          {lines.map(({ edge, path }) => (
            <PrerequisiteLine
              key={`${edge.from.skill.id}-${edge.to.skill.id}`}
              store={editor.store}
              edge={edge}
              path={path}
            />
          ))}
        </Svg>
        {nodes.map((node) => (
          <SkillTile
            key={node.skill.id}
            editor={editor}
            node={node}
            metrics={metrics}
            selectedTileRef={selectedTileRef}
          />
        ))}
      </View>
    </View>
  );
}
