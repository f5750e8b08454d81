import type { SkillTree } from '@/lib/catalog/types';
import { type Build, getSkillLevel } from '@/lib/planner/build';

export interface PointPool {
  tierName: string;
  usedPoints: number;
  totalPoints: number;
}

function countSpentPoints(tree: SkillTree, build: Build, tier: number): number {
  return tree.skills
    .filter((skill) => skill.tier === tier && !skill.isQuest)
    .reduce((sum, skill) => sum + getSkillLevel(build, skill.id), 0);
}

/**
 * Returns one pool per class tier. A skill is paid from its own tier's pool and then from later
 * ones, so only the last pool can have `usedPoints` above `totalPoints`.
 */
export function getPointPools(tree: SkillTree, build: Build): PointPool[] {
  let carriedPoints = 0;
  return tree.tiers.map(({ name, maxJobLevel }, tier) => {
    const isLastTier = tier === tree.tiers.length - 1;
    // A third class requires the highest job level of its second class.
    const finishedJobLevel = (tier === 0 && build.firstJobLevel) || maxJobLevel;
    const totalPoints = (isLastTier ? build.jobLevel : finishedJobLevel) - 1;
    const owedPoints = carriedPoints + countSpentPoints(tree, build, tier);
    const usedPoints = isLastTier ? owedPoints : Math.min(owedPoints, totalPoints);
    carriedPoints = owedPoints - usedPoints;
    return { tierName: name, usedPoints, totalPoints };
  });
}

/** Returns how many spent points no pool can pay for. It is 0 in a legal build. */
export function countExcessPoints(tree: SkillTree, build: Build): number {
  return Math.max(
    0,
    ...getPointPools(tree, build).map((pool) => pool.usedPoints - pool.totalPoints),
  );
}
