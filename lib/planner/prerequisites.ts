import type { SkillTree, TreeSkill } from '@/lib/catalog/types';
import { type Build, findSkill, getSkillLevel } from '@/lib/planner/build';

export interface SkillRequirement {
  skill: TreeSkill;
  level: number;
}
export type SkillState = 'locked' | 'available' | 'learned' | 'maxed';

/** Returns the direct prerequisites. One that the job cannot learn is not a prerequisite. */
function listPrerequisites(tree: SkillTree, skill: TreeSkill): SkillRequirement[] {
  return skill.prerequisites.flatMap(({ skillId, level }) => {
    const prerequisite = findSkill(tree, skillId);
    return prerequisite ? [{ skill: prerequisite, level }] : [];
  });
}

/** Returns every unmet prerequisite, indirect ones included, in an order that can be learned. */
export function listMissingPrerequisites(
  tree: SkillTree,
  build: Build,
  skill: TreeSkill,
): SkillRequirement[] {
  const levelsBySkill = new Map<TreeSkill, number>();
  const visitedSkills = new Set<TreeSkill>();

  function visitSkill(dependent: TreeSkill): void {
    if (visitedSkills.has(dependent)) return;
    visitedSkills.add(dependent);
    for (const { skill: prerequisite, level } of listPrerequisites(tree, dependent)) {
      if (getSkillLevel(build, prerequisite.id) >= level) continue;
      visitSkill(prerequisite);
      levelsBySkill.set(prerequisite, Math.max(level, levelsBySkill.get(prerequisite) ?? 0));
    }
  }

  visitSkill(skill);
  return [...levelsBySkill].map(([prerequisite, level]) => ({ skill: prerequisite, level }));
}

export function countRequiredPoints(build: Build, requirements: SkillRequirement[]): number {
  return requirements
    .filter(({ skill }) => !skill.isQuest)
    .reduce((sum, { skill, level }) => sum + level - getSkillLevel(build, skill.id), 0);
}

/** Returns the learned skills that need `skill` to stay at its current level. */
export function listBlockingDependents(
  tree: SkillTree,
  build: Build,
  skill: TreeSkill,
): TreeSkill[] {
  const currentLevel = getSkillLevel(build, skill.id);
  return tree.skills.filter(
    ({ id, prerequisites }) =>
      prerequisites.some(({ skillId, level }) => skillId === skill.id && level >= currentLevel) &&
      getSkillLevel(build, id) > 0,
  );
}

export function getSkillState(tree: SkillTree, build: Build, skill: TreeSkill): SkillState {
  const level = getSkillLevel(build, skill.id);
  if (level > 0) return level >= skill.maxLevel ? 'maxed' : 'learned';
  const isUnlocked = listPrerequisites(tree, skill).every(
    (prerequisite) => getSkillLevel(build, prerequisite.skill.id) >= prerequisite.level,
  );
  return isUnlocked ? 'available' : 'locked';
}
