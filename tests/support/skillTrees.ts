import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import * as fc from 'fast-check';

import type { SkillTree, TreeSkill } from '@/lib/catalog/types';
import { createEmptyBuild, listLevelRanges, setSkillLevel, type Build } from '@/lib/planner/build';
import { applyBuildAction, type BuildAction } from '@/lib/planner/buildActions';

const ASSET_PATH = path.join(__dirname, '../../assets/data/skill-trees.json.gz');

export const BUNDLED_TREES: SkillTree[] = JSON.parse(
  gunzipSync(readFileSync(ASSET_PATH)).toString(),
);

export const PROPERTY_OPTIONS = { seed: 20_240_501, numRuns: 150 };

export function getTree(name: string): SkillTree {
  return BUNDLED_TREES.find((tree) => tree.name === name)!;
}

export function getSkill(tree: SkillTree, name: string): TreeSkill {
  return tree.skills.find((skill) => skill.name === name)!;
}

/** Creates a build from levels by skill name, without checking any rule. */
export function createBuild(
  tree: SkillTree,
  levels: Record<string, number> = {},
  overrides: Partial<Build> = {},
): Build {
  return Object.entries(levels).reduce(
    (build, [name, level]) => setSkillLevel(build, getSkill(tree, name).id, level),
    { ...createEmptyBuild(tree), ...overrides },
  );
}

export function createSkill(id: number, overrides: Partial<TreeSkill> = {}): TreeSkill {
  const defaults = { description: '', icon: 'aura', maxLevel: 10, isQuest: false, tier: 0 };
  return { id, name: `Skill ${id}`, prerequisites: [], ...defaults, ...overrides };
}

export function createTree(skills: TreeSkill[], maxJobLevels = [50]): SkillTree {
  const tiers = maxJobLevels.map((maxJobLevel, tier) => ({ name: `Tier ${tier}`, maxJobLevel }));
  return { id: 'Imported_Job', name: 'Imported Job', tiers, skills };
}

const skillShapeArbitrary = fc.record({
  maxLevel: fc.integer({ min: 1, max: 10 }),
  isQuest: fc.oneof(
    { arbitrary: fc.constant(false), weight: 6 },
    { arbitrary: fc.constant(true), weight: 1 },
  ),
  parents: fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 3 }),
});

/** Trees as an import could produce: one to three tiers, with prerequisites across them. */
export const importedTreeArbitrary = fc
  .tuple(
    fc.constantFrom([12], [99], [50, 15], [50, 70], [50, 10, 12], [50, 70, 60]),
    fc.array(skillShapeArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
  )
  .map(([maxJobLevels, shapes]) => {
    const skills = shapes.map(({ maxLevel, isQuest, parents }, index) => {
      const levelsByIndex = new Map(index > 0 ? parents.map(([a, b]) => [a % index, b]) : []);
      const prerequisites = [...levelsByIndex].map(([parentIndex, level]) => ({
        skillId: parentIndex + 1,
        level: 1 + (level % shapes[parentIndex]!.maxLevel),
      }));
      const tier = Math.floor((index * maxJobLevels.length) / shapes.length);
      return createSkill(index + 1, { maxLevel, isQuest, tier, prerequisites });
    });
    return createTree(skills, [...maxJobLevels]);
  });

function createActionArbitrary(tree: SkillTree): fc.Arbitrary<BuildAction> {
  const onSkill = (type: 'addLevel' | 'removeLevel' | 'addPrerequisites') =>
    fc.constantFrom(...tree.skills).map((skill) => ({ type, skill }));
  const setLevel = fc.record({
    type: fc.constant('setLevel' as const),
    field: fc.constantFrom(...listLevelRanges(tree).map(([field]) => field)),
    level: fc.integer({ min: -1, max: 101 }),
  });
  return fc.oneof(
    { weight: 60, arbitrary: onSkill('addLevel') },
    { weight: 25, arbitrary: onSkill('removeLevel') },
    { weight: 20, arbitrary: onSkill('addPrerequisites') },
    { weight: 8, arbitrary: setLevel },
    { weight: 1, arbitrary: fc.constant({ type: 'reset' as const }) },
  );
}

/** A tree, with the empty build and every build that a random action sequence passes through. */
export const buildHistoryArbitrary = fc
  .oneof(fc.constantFrom(...BUNDLED_TREES), importedTreeArbitrary)
  .chain((tree) =>
    fc.array(createActionArbitrary(tree), { maxLength: 150, size: 'max' }).map((actions) => {
      const builds = [createEmptyBuild(tree)];
      for (const action of actions) {
        const result = applyBuildAction(tree, builds.at(-1)!, action);
        if (!result.refusal) builds.push(result.build);
      }
      return { tree, builds };
    }),
  );
