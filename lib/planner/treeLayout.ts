/** Assigns the skills of one class tier to grid cells, each below all of its prerequisites. */

import type { SkillTree, TreeSkill } from '@/lib/catalog/types';

export const COLUMN_COUNT = 4;

export interface SkillNode {
  skill: TreeSkill;
  row: number;
  column: number;
}
export interface SkillEdge {
  from: SkillNode;
  to: SkillNode;
  requiredLevel: number;
}
export interface TierLayout {
  nodes: SkillNode[];
  edges: SkillEdge[];
  rowCount: number;
}

type SkillGraph = Map<TreeSkill, { parents: TreeSkill[]; children: TreeSkill[] }>;

// The cost, in columns of horizontal line, of taking a cell that another line needs to pass.
const OBSTRUCTION_COST = 0.75;

function collectReachable(start: TreeSkill[], listNext: (skill: TreeSkill) => TreeSkill[]) {
  const reached = new Set(start);
  for (const skill of reached) listNext(skill).forEach((next) => reached.add(next));
  return reached;
}

/** Links each skill to its prerequisites in the tier, less those that another link implies. */
function buildGraph(skills: TreeSkill[]): SkillGraph {
  const listDirect = (skill: TreeSkill) =>
    skills.filter(({ id }) => skill.prerequisites.some(({ skillId }) => skillId === id));
  const graph: SkillGraph = new Map(skills.map((skill) => [skill, { parents: [], children: [] }]));
  for (const [skill, { parents }] of graph) {
    const direct = listDirect(skill);
    const indirect = collectReachable(direct.flatMap(listDirect), listDirect);
    // In a prerequisite cycle every link is implied, so the graph is always acyclic.
    for (const parent of direct.filter((candidate) => !indirect.has(candidate))) {
      parents.push(parent);
      graph.get(parent)?.children.push(skill);
    }
  }
  return graph;
}

/** Returns every way to give `skills` distinct columns of `row`, left to right first. */
function listRowArrangements(skills: TreeSkill[], row: number): SkillNode[][] {
  const columns = Array.from({ length: COLUMN_COUNT }, (_, column) => column);
  return skills.reduce<SkillNode[][]>(
    (arrangements, skill) =>
      arrangements.flatMap((nodes) =>
        columns
          .filter((column) => nodes.every((node) => node.column !== column))
          .map((column) => [...nodes, { skill, row, column }]),
      ),
    [[]],
  );
}

export function layOutTier(tree: SkillTree, tier: number): TierLayout {
  const skills = tree.skills.filter((skill) => skill.tier === tier);
  const graph = buildGraph(skills);
  const listParents = (skill: TreeSkill) => graph.get(skill)?.parents ?? [];
  const listChildren = (skill: TreeSkill) => graph.get(skill)?.children ?? [];
  const placed = new Map<TreeSkill, SkillNode>();
  const listParentNodes = (skill: TreeSkill) =>
    listParents(skill).flatMap((parent) => placed.get(parent) ?? []);

  /** A branch waits while it would overfill the next row; a lone skill, while it blocks a line. */
  function canStartBranch(root: TreeSkill, rowSkills: TreeSkill[]): boolean {
    if (listChildren(root).length > 0) {
      return new Set([root, ...rowSkills].flatMap(listChildren)).size <= COLUMN_COUNT;
    }
    const passingLineCount = [...placed.keys()]
      .map(listChildren)
      .filter((children) => children.some((child) => !placed.has(child)))
      .filter((children) => !children.some((child) => rowSkills.includes(child))).length;
    return rowSkills.length + passingLineCount < COLUMN_COUNT;
  }

  /** Continues started branches first, then starts the largest ones. Quest skills come last. */
  function selectRowSkills(): TreeSkill[] {
    const getPriority = (skill: TreeSkill) =>
      (listParents(skill).length > 0 ? skills.length : 0) +
      collectReachable([skill], listChildren).size -
      (skill.isQuest ? 0.5 : 0);
    const candidates = skills
      .filter((skill) => !placed.has(skill))
      .filter((skill) => listParents(skill).every((parent) => placed.has(parent)))
      .map((skill) => ({ skill, priority: getPriority(skill) }))
      .sort((left, right) => right.priority - left.priority);
    const selected: TreeSkill[] = [];
    for (const { skill } of candidates) {
      const isAdmitted =
        selected.length === 0 || listParents(skill).length > 0 || canStartBranch(skill, selected);
      if (isAdmitted && selected.length < COLUMN_COUNT) selected.push(skill);
    }
    return skills.filter((skill) => selected.includes(skill));
  }

  /** The first row has no parents to align with, so it aligns with where its children will be. */
  function listExpectedChildColumns(skill: TreeSkill, rowSkills: TreeSkill[]): number[] {
    const nextRowSkills = rowSkills.flatMap(listChildren).slice(0, COLUMN_COUNT);
    return listChildren(skill)
      .map((child) => nextRowSkills.indexOf(child))
      .filter((column) => column >= 0);
  }

  function arrangeRow(rowSkills: TreeSkill[], row: number): SkillNode[] {
    const isPending = (skill: TreeSkill) => !placed.has(skill) && !rowSkills.includes(skill);
    const reservedColumns = [...placed.values()]
      .filter((node) => listChildren(node.skill).some(isPending))
      .map((node) => node.column);
    const getCellCost = ({ skill, column }: SkillNode) =>
      (row === 0
        ? listExpectedChildColumns(skill, rowSkills)
        : listParentNodes(skill).map((parent) => parent.column)
      ).reduce(
        (cost, otherColumn) => cost + Math.abs(otherColumn - column) ** 1.5,
        reservedColumns.includes(column) ? OBSTRUCTION_COST : 0,
      );
    return listRowArrangements(rowSkills, row)
      .map((nodes) => ({ nodes, cost: nodes.reduce((sum, node) => sum + getCellCost(node), 0) }))
      .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).nodes;
  }

  let rowCount = 0;
  while (placed.size < skills.length) {
    for (const node of arrangeRow(selectRowSkills(), rowCount)) placed.set(node.skill, node);
    rowCount += 1;
  }

  const nodes = [...placed.values()].sort(
    (left, right) => left.row - right.row || left.column - right.column,
  );
  const edges = nodes.flatMap((to) =>
    to.skill.prerequisites.flatMap(({ skillId, level }) =>
      listParentNodes(to.skill)
        .filter((from) => from.skill.id === skillId)
        .map((from) => ({ from, to, requiredLevel: level })),
    ),
  );
  return { nodes, edges, rowCount };
}
