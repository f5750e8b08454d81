import * as fc from 'fast-check';

import { getCellOrigin, routeEdge } from '@/lib/planner/edgeRouting';
import { layOutTier } from '@/lib/planner/treeLayout';
import {
  BUNDLED_TREES,
  createSkill,
  createTree,
  getTree,
  importedTreeArbitrary,
  PROPERTY_OPTIONS,
} from '@/tests/support/skillTrees';

const METRICS = { cellWidth: 90, cellHeight: 100, rowGap: 20 };

/** Runs `check` on every bundled tree, and then on generated ones. */
function assertForAllTrees(check) {
  const property = fc.property(importedTreeArbitrary, (tree) =>
    check(
      tree,
      tree.tiers.map((_, tier) => layOutTier(tree, tier)),
    ),
  );
  fc.assert(property, {
    ...PROPERTY_OPTIONS,
    examples: BUNDLED_TREES.map((tree) => [tree]),
  });
}

function crossesCell(start, end, node) {
  const { x, y } = getCellOrigin(node, METRICS);
  return (
    Math.max(start.x, end.x) > x &&
    Math.min(start.x, end.x) < x + METRICS.cellWidth &&
    Math.max(start.y, end.y) > y &&
    Math.min(start.y, end.y) < y + METRICS.cellHeight
  );
}

it('puts each Swordsman skill directly under its prerequisite', () => {
  const { edges } = layOutTier(getTree('Swordsman'), 0);

  const offsets = edges.map(({ from, to }) => [to.row - from.row, to.column - from.column]);

  expect(offsets).toEqual(Array(3).fill([1, 0]));
});

it('gives every skill a cell of its own', () => {
  assertForAllTrees((tree, layouts) => {
    const cells = layouts.flatMap(({ nodes }, tier) =>
      nodes.map(({ row, column }) => `${tier},${row},${column}`),
    );
    expect(new Set(cells).size).toBe(tree.skills.length);
  });
});

it('puts every skill below its prerequisites in the tier', () => {
  assertForAllTrees((_, layouts) => {
    const misplacedNodes = layouts.flatMap(({ nodes }) =>
      nodes.filter(({ skill, row }) =>
        skill.prerequisites.some(({ skillId }) =>
          nodes.some((other) => other.skill.id === skillId && other.row >= row),
        ),
      ),
    );
    expect(misplacedNodes).toEqual([]);
  });
});

it('routes no line through an unrelated skill', () => {
  assertForAllTrees((_, layouts) => {
    const crossingEdges = layouts.flatMap(({ nodes, edges }) =>
      edges.filter((edge) => {
        const points = routeEdge(edge, nodes, METRICS);
        return nodes
          .filter((node) => node !== edge.from && node !== edge.to)
          .some((node) =>
            points.slice(1).some((end, index) => crossesCell(points[index], end, node)),
          );
      }),
    );
    expect(crossingEdges).toEqual([]);
  });
});

it('lays out a tree whose prerequisites form a cycle or name an absent skill', () => {
  const createDependent = (id, skillId) =>
    createSkill(id, { prerequisites: [{ skillId, level: 1 }] });
  const tree = createTree([createDependent(1, 2), createDependent(2, 1), createDependent(3, 99)]);

  expect(layOutTier(tree, 0).nodes).toHaveLength(3);
});
