import type { SkillTree, TreeSkill } from '@/lib/catalog/types';
import type { SkillBuildContent } from '@/lib/saves/saveKinds';
import {
  type Build,
  createEmptyBuild,
  getSkillLevel,
  type LevelField,
  listLevelRanges,
  setSkillLevel,
} from '@/lib/planner/build';
import { type BuildViolation, findBuildViolation } from '@/lib/planner/buildValidation';
import { listBlockingDependents, listMissingPrerequisites } from '@/lib/planner/prerequisites';

export type BuildAction =
  | { type: 'addLevel'; skill: TreeSkill }
  | { type: 'removeLevel'; skill: TreeSkill }
  | { type: 'addPrerequisites'; skill: TreeSkill }
  | { type: 'setLevel'; field: LevelField; level: number }
  | { type: 'reset' };

export type BuildRefusal =
  | BuildViolation
  | { code: 'notLearned'; skill: TreeSkill }
  | { code: 'requiredByDependents'; skill: TreeSkill; level: number; dependents: TreeSkill[] }
  | { code: 'notEnoughPoints'; skill: TreeSkill; missingPoints: number }
  | { code: 'levelBelowSpentPoints'; level: number; excessPoints: number };

export type BuildResult = { build: Build; refusal?: never } | { refusal: BuildRefusal };

function checkBuild(tree: SkillTree, build: Build): BuildResult {
  const refusal = findBuildViolation(tree, build);
  return refusal ? { refusal } : { build };
}

function checkPurchase(tree: SkillTree, build: Build, skill: TreeSkill): BuildResult {
  const result = checkBuild(tree, build);
  if (result.refusal?.code !== 'excessPoints') return result;
  const missingPoints = result.refusal.excessPoints;
  return { refusal: { code: 'notEnoughPoints', skill, missingPoints } };
}

function addLevel(tree: SkillTree, build: Build, skill: TreeSkill): BuildResult {
  const level = getSkillLevel(build, skill.id) + 1;
  return checkPurchase(tree, setSkillLevel(build, skill.id, level), skill);
}

function removeLevel(tree: SkillTree, build: Build, skill: TreeSkill): BuildResult {
  const level = getSkillLevel(build, skill.id);
  if (level === 0) return { refusal: { code: 'notLearned', skill } };
  const dependents = listBlockingDependents(tree, build, skill);
  if (dependents.length > 0) {
    return { refusal: { code: 'requiredByDependents', skill, level, dependents } };
  }
  return { build: setSkillLevel(build, skill.id, level - 1) };
}

function addPrerequisites(tree: SkillTree, build: Build, skill: TreeSkill): BuildResult {
  const candidate = listMissingPrerequisites(tree, build, skill).reduce(
    (partial, missing) => setSkillLevel(partial, missing.skill.id, missing.level),
    build,
  );
  return checkPurchase(tree, candidate, skill);
}

function setLevel(tree: SkillTree, build: Build, field: LevelField, level: number): BuildResult {
  const result = checkBuild(tree, { ...build, [field]: level });
  if (result.refusal?.code !== 'excessPoints') return result;
  const { excessPoints } = result.refusal;
  return { refusal: { code: 'levelBelowSpentPoints', level, excessPoints } };
}

/** Applies `action` to a legal build. The result is another legal build or a refusal. */
export function applyBuildAction(tree: SkillTree, build: Build, action: BuildAction): BuildResult {
  switch (action.type) {
    case 'addLevel':
      return addLevel(tree, build, action.skill);
    case 'removeLevel':
      return removeLevel(tree, build, action.skill);
    case 'addPrerequisites':
      return addPrerequisites(tree, build, action.skill);
    case 'setLevel':
      return setLevel(tree, build, action.field, action.level);
    case 'reset':
      return { build: { ...build, skills: [] } };
  }
}

/** Returns the legal part of `source`, which may come from another version of the skill tree. */
export function fitBuildToTree(tree: SkillTree, source: Omit<SkillBuildContent, 'name'>): Build {
  let build = createEmptyBuild(tree);
  for (const [field, { min, max }] of listLevelRanges(tree)) {
    build[field] = Math.min(max, Math.max(min, source[field] ?? max));
  }
  if (!findBuildViolation(tree, { ...build, skills: source.skills })) {
    return source.skills.reduce(
      (partial, { skillId, level }) => setSkillLevel(partial, skillId, level),
      build,
    );
  }
  // One pass adds a level to each skill that accepts it, which can unlock others for the next.
  let previousBuild: Build;
  do {
    previousBuild = build;
    for (const skill of tree.skills) {
      if (getSkillLevel(build, skill.id) >= getSkillLevel(source, skill.id)) continue;
      const result = addLevel(tree, build, skill);
      if (!result.refusal) build = result.build;
    }
  } while (build !== previousBuild);
  return build;
}
