import type { SkillTree, TreeSkill } from '@/lib/catalog/types';
import type { SkillBuildContent } from '@/lib/saves/saveKinds';

/** A job, its levels and its learned skills. `skills` is sorted by id and has no level 0. */
export type Build = Required<Omit<SkillBuildContent, 'name'>>;
export type LevelField = 'baseLevel' | 'jobLevel' | 'firstJobLevel';
export interface LevelRange {
  min: number;
  max: number;
}

const FIRST_JOB_LEVEL_RANGE: LevelRange = { min: 40, max: 50 };
const MAX_BASE_LEVEL = 99;
const MAX_THIRD_CLASS_BASE_LEVEL = 200;

/** Returns the level fields that a build of `tree` has, each with its inclusive range. */
export function listLevelRanges(tree: SkillTree): [LevelField, LevelRange][] {
  const tierCount = tree.tiers.length;
  const ranges: [LevelField, LevelRange][] = [
    ['baseLevel', { min: 1, max: tierCount > 2 ? MAX_THIRD_CLASS_BASE_LEVEL : MAX_BASE_LEVEL }],
    ['jobLevel', { min: 1, max: tree.tiers.at(-1)?.maxJobLevel ?? 1 }],
  ];
  return tierCount > 1 ? [...ranges, ['firstJobLevel', FIRST_JOB_LEVEL_RANGE]] : ranges;
}

export function createEmptyBuild(tree: SkillTree): Build {
  const build: Build = { job: tree.id, baseLevel: 1, jobLevel: 1, firstJobLevel: null, skills: [] };
  for (const [field, range] of listLevelRanges(tree)) build[field] = range.max;
  return build;
}

export function findSkill(tree: SkillTree, skillId: number): TreeSkill | undefined {
  return tree.skills.find((skill) => skill.id === skillId);
}

export function getSkillLevel(build: Pick<Build, 'skills'>, skillId: number): number {
  return build.skills.find((entry) => entry.skillId === skillId)?.level ?? 0;
}

/** Returns a copy of `build` with the skill at `level`. It checks no rule. */
export function setSkillLevel(build: Build, skillId: number, level: number): Build {
  const skills = build.skills.filter((entry) => entry.skillId !== skillId);
  if (level > 0) skills.push({ skillId, level });
  return { ...build, skills: skills.sort((left, right) => left.skillId - right.skillId) };
}

export function areBuildsEqual(left: Build, right: Build): boolean {
  return (
    left.job === right.job &&
    left.baseLevel === right.baseLevel &&
    left.jobLevel === right.jobLevel &&
    left.firstJobLevel === right.firstJobLevel &&
    left.skills.length === right.skills.length &&
    left.skills.every(({ skillId, level }) => getSkillLevel(right, skillId) === level)
  );
}
