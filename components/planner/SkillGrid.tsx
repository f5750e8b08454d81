import { memo, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getTileHeight, SkillTile, type SkillHandlers } from '@/components/planner/SkillTile';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import type { SkillTree, TreeSkill } from '@/lib/catalog/types';
import { getSkillLevel, type Build } from '@/lib/planner/build';
import { formatRoundedPath, routeEdge } from '@/lib/planner/edgeRouting';
import { getSkillState, type SkillRequirement } from '@/lib/planner/prerequisites';
import { COLUMN_COUNT, layOutTier } from '@/lib/planner/treeLayout';

const ROW_GAP = 22;
// The screen's gutter and the card's padding, on both sides.
const HORIZONTAL_INSET = 2 * (12 + 4);

interface PrerequisiteLineProps {
  path: string;
  isMet: boolean;
  isHighlighted: boolean;
}

const PrerequisiteLine = memo(function PrerequisiteLine(props: PrerequisiteLineProps) {
  const { path, isMet, isHighlighted } = props;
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
});

interface SkillGridProps extends SkillHandlers {
  tree: SkillTree;
  tier: number;
  title?: string;
  build: Build;
  selectedSkill: TreeSkill | null;
  missingPrerequisites: SkillRequirement[];
}

/** One class tier's skills, with a line to each from its prerequisites in that tier. */
export function SkillGrid(props: SkillGridProps) {
  const { tree, tier, title, build, selectedSkill, missingPrerequisites, ...handlers } = props;
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - HORIZONTAL_INSET;

  const { nodes, lines, metrics, gridHeight } = useMemo(() => {
    const { nodes, edges, rowCount } = layOutTier(tree, tier);
    const cellHeight = getTileHeight(fontScale);
    const metrics = { cellWidth: gridWidth / COLUMN_COUNT, cellHeight, rowGap: ROW_GAP };
    const lines = edges.map((edge) => ({
      ...edge,
      path: formatRoundedPath(routeEdge(edge, nodes, metrics)),
    }));
    return { nodes, lines, metrics, gridHeight: rowCount * (cellHeight + ROW_GAP) - ROW_GAP };
  }, [tree, tier, gridWidth, fontScale]);

  if (nodes.length === 0) return null;
  const isRequired = (skill: TreeSkill) =>
    missingPrerequisites.some((requirement) => requirement.skill === skill);
  return (
    <View className="gap-3 rounded-card bg-surface px-1 pb-2 pt-3.5">
      {title && (
        <Text role="heading" variant="heading" className="px-3">
          {title}
        </Text>
      )}
      <View style={{ height: gridHeight }}>
        <Svg aria-hidden width={gridWidth} height={gridHeight}>
          {lines.map(({ from, to, requiredLevel, path }) => (
            <PrerequisiteLine
              key={`${from.skill.id}-${to.skill.id}`}
              path={path}
              isMet={getSkillLevel(build, from.skill.id) >= requiredLevel}
              isHighlighted={to.skill === selectedSkill || isRequired(to.skill)}
            />
          ))}
        </Svg>
        {nodes.map((node) => (
          <SkillTile
            key={node.skill.id}
            node={node}
            metrics={metrics}
            level={getSkillLevel(build, node.skill.id)}
            state={getSkillState(tree, build, node.skill)}
            isSelected={node.skill === selectedSkill}
            isRequired={isRequired(node.skill)}
            {...handlers}
          />
        ))}
      </View>
    </View>
  );
}
