import type { SkillTree, TreeSkill } from '@/lib/catalog/types';
import {
  type Build,
  findSkill,
  type LevelField,
  type LevelRange,
  listLevelRanges,
} from '@/lib/planner/build';
import { countExcessPoints } from '@/lib/planner/pointPools';
import { listMissingPrerequisites, type SkillRequirement } from '@/lib/planner/prerequisites';

export type BuildViolation =
  | { code: 'levelOutOfRange'; field: LevelField; range: LevelRange }
  | { code: 'unknownSkill'; skillId: number }
  | { code: 'aboveMaxLevel'; skill: TreeSkill }
  | { code: 'missingPrerequisites'; skill: TreeSkill; missing: SkillRequirement[] }
  | { code: 'excessPoints'; excessPoints: number };

/** Returns the first rule that `build` breaks, or null when it is legal. */
export function findBuildViolation(tree: SkillTree, build: Build): BuildViolation | null {
  for (const [field, range] of listLevelRanges(tree)) {
    const level = build[field];
    if (level === null || level < range.min || level > range.max) {
      return { code: 'levelOutOfRange', field, range };
    }
  }
  for (const { skillId, level } of build.skills) {
    const skill = findSkill(tree, skillId);
    if (!skill) return { code: 'unknownSkill', skillId };
    if (level > skill.maxLevel) return { code: 'aboveMaxLevel', skill };
    const missing = listMissingPrerequisites(tree, build, skill);
    if (missing.length > 0) return { code: 'missingPrerequisites', skill, missing };
  }
  const excessPoints = countExcessPoints(tree, build);
  return excessPoints > 0 ? { code: 'excessPoints', excessPoints } : null;
}
