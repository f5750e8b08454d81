import * as fc from 'fast-check';

import { getSkillLevel } from '@/lib/planner/build';
import { applyBuildAction, fitBuildToTree } from '@/lib/planner/buildActions';
import { formatRefusal } from '@/lib/planner/messages';
import { getPointPools } from '@/lib/planner/pointPools';
import {
  buildHistoryArbitrary,
  BUNDLED_TREES,
  createBuild,
  createSkill,
  createTree,
  getSkill,
  getTree,
  PROPERTY_OPTIONS,
} from '@/tests/support/skillTrees';

const swordsman = getTree('Swordsman');
const knight = getTree('Knight');
const crusader = getTree('Crusader');

const FORTY_NINE_POINTS = {
  Bash: 10,
  Provoke: 10,
  'Sword Mastery': 10,
  'Increase HP Recovery': 10,
  Endure: 9,
};

function applyToSkill(tree, build, type, skillName): any {
  return applyBuildAction(tree, build, { type, skill: getSkill(tree, skillName) });
}

function formatPools(tree, build) {
  return getPointPools(tree, build).map((pool) => `${pool.usedPoints}/${pool.totalPoints}`);
}

/** States the rules again without the code under test. */
function listBrokenRules(tree, build) {
  const levels = Object.fromEntries(build.skills.map(({ skillId, level }) => [skillId, level]));
  const learned = tree.skills.filter(({ id }) => id in levels);
  const jobLevels = tree.tiers.map(({ maxJobLevel }) => maxJobLevel);
  jobLevels[0] = build.firstJobLevel;
  jobLevels[tree.tiers.length - 1] = build.jobLevel;
  const isOverspent = (tier) =>
    learned
      .filter((skill) => skill.tier >= tier && !skill.isQuest)
      .reduce((sum, { id }) => sum + levels[id], 0) >
    jobLevels.slice(tier).reduce((sum, jobLevel) => sum + jobLevel - 1, 0);
  const rules = {
    unknownSkill: learned.length !== build.skills.length,
    skillLevel: learned.some(({ id, maxLevel }) => levels[id] < 1 || levels[id] > maxLevel),
    prerequisite: learned.some(({ prerequisites }) =>
      prerequisites.some(({ skillId, level }) => (levels[skillId] ?? 0) < level),
    ),
    points: tree.tiers.some((_, tier) => isOverspent(tier)),
    jobLevel: jobLevels.some((level, tier) => level < 1 || level > tree.tiers[tier].maxJobLevel),
    firstJobLevel: tree.tiers.length > 1 && build.firstJobLevel < 40,
  };
  return Object.keys(rules).filter((rule) => rules[rule]);
}

describe('points', () => {
  it('gives a Knight at 50/50 two pools of 49', () => {
    expect(formatPools(knight, createBuild(knight))).toEqual(['0/49', '0/49']);
  });

  it('refuses a 50th point at job level 50', () => {
    const build = createBuild(swordsman, FORTY_NINE_POINTS);

    const { refusal } = applyToSkill(swordsman, build, 'addLevel', 'Endure');

    expect(formatRefusal(refusal)).toBe('You are 1 point short for Endure.');
  });

  it('does not spend first-class points on a second-class skill', () => {
    const build = createBuild(knight, { 'Spear Mastery': 9 }, { firstJobLevel: 40, jobLevel: 10 });

    const { refusal } = applyToSkill(knight, build, 'addLevel', 'Spear Mastery');

    expect(formatPools(knight, build)).toEqual(['0/39', '9/9']);
    expect(refusal.code).toBe('notEnoughPoints');
  });

  it('spends second-class points on a first-class skill once the first pool is empty', () => {
    const { build } = applyToSkill(
      knight,
      createBuild(knight, FORTY_NINE_POINTS),
      'addLevel',
      'Endure',
    );

    expect(formatPools(knight, build)).toEqual(['49/49', '1/49']);
  });

  it('carries a first-class overflow through three tiers', () => {
    const tree = createTree([createSkill(1, { maxLevel: 60 })], [50, 10, 12]);

    expect(formatPools(tree, createBuild(tree, { 'Skill 1': 60 }))).toEqual([
      '49/49',
      '9/9',
      '2/11',
    ]);
  });

  it('charges nothing for a quest skill', () => {
    const fullBuild = createBuild(swordsman, FORTY_NINE_POINTS);

    const { build } = applyToSkill(swordsman, fullBuild, 'addLevel', 'Fatal Blow');

    expect(formatPools(swordsman, build)).toEqual(['49/49']);
  });

  it('refuses a job level below the spent points with the number to remove', () => {
    const build = createBuild(swordsman, FORTY_NINE_POINTS);

    const result = applyBuildAction(swordsman, build, {
      type: 'setLevel',
      field: 'jobLevel',
      level: 40,
    });

    expect(formatRefusal(result.refusal!)).toBe(
      'Remove 10 skill points before going down to level 40.',
    );
  });

  it.each([39, 51])('refuses first job level %i', (level) => {
    const action = { type: 'setLevel', field: 'firstJobLevel', level } as const;

    const { refusal } = applyBuildAction(knight, createBuild(knight), action);

    expect(formatRefusal(refusal!)).toBe('First-class job level must be from 40 to 50.');
  });
});

describe('skill levels', () => {
  it('refuses a level above the maximum', () => {
    const { refusal } = applyToSkill(
      swordsman,
      createBuild(swordsman, { Bash: 10 }),
      'addLevel',
      'Bash',
    );

    expect(formatRefusal(refusal)).toBe('Bash cannot go above level 10.');
  });

  it('refuses to remove a level from an unlearned skill', () => {
    const { refusal } = applyToSkill(swordsman, createBuild(swordsman), 'removeLevel', 'Bash');

    expect(refusal.code).toBe('notLearned');
  });
});

describe('prerequisites', () => {
  it("refuses a Crusader's Heal, which an Acolyte learns freely", () => {
    const acolyte = getTree('Acolyte');

    expect(applyToSkill(acolyte, createBuild(acolyte), 'addLevel', 'Heal').refusal).toBeUndefined();
    expect(applyToSkill(crusader, createBuild(crusader), 'addLevel', 'Heal').refusal.code).toBe(
      'missingPrerequisites',
    );
  });

  it('charges a Crusader 20 points for the prerequisites and Heal 1', () => {
    const unlocked = applyToSkill(
      crusader,
      createBuild(crusader),
      'addPrerequisites',
      'Heal',
    ).build;

    const { build } = applyToSkill(crusader, unlocked, 'addLevel', 'Heal');

    expect(formatPools(crusader, build)).toEqual(['0/49', '20/49']);
  });

  it('names indirect prerequisites instead of spending points on them', () => {
    const { refusal } = applyToSkill(knight, createBuild(knight), 'addLevel', 'Peco Peco Riding');

    expect(formatRefusal(refusal)).toBe('Peco Peco Riding needs Provoke 5, Endure 1.');
  });

  it('never lowers a skill when adding prerequisites', () => {
    const start = createBuild(knight, { Provoke: 8 });

    const { build } = applyToSkill(knight, start, 'addPrerequisites', 'Peco Peco Riding');

    expect(build).toEqual(createBuild(knight, { Provoke: 8, Endure: 1 }));
  });

  it('adds no prerequisite when the points do not cover all of them', () => {
    const build = createBuild(crusader, {}, { jobLevel: 15 });

    const { refusal } = applyToSkill(crusader, build, 'addPrerequisites', 'Heal');

    expect(formatRefusal(refusal)).toBe('You are 5 points short for Heal.');
  });

  it('names every skill that needs the removed level', () => {
    const acolyte = getTree('Acolyte');
    const build = createBuild(acolyte, { 'Divine Protection': 3, 'Demon Bane': 1, Angelus: 1 });

    const { refusal } = applyToSkill(acolyte, build, 'removeLevel', 'Divine Protection');

    expect(formatRefusal(refusal)).toBe('Demon Bane, Angelus need Divine Protection at level 3.');
  });

  it('removes a level that no dependent needs', () => {
    const start = createBuild(swordsman, { Bash: 6, 'Magnum Break': 1 });

    const { build } = applyToSkill(swordsman, start, 'removeLevel', 'Bash');

    expect(getSkillLevel(build, getSkill(swordsman, 'Bash').id)).toBe(5);
  });

  it.each(BUNDLED_TREES)('can reach every skill of $name', (tree) => {
    const unreachableSkills = tree.skills.filter(({ name }) => {
      const unlocked = applyToSkill(tree, createBuild(tree), 'addPrerequisites', name);
      return unlocked.refusal ?? applyToSkill(tree, unlocked.build, 'addLevel', name).refusal;
    });

    expect(unreachableSkills).toEqual([]);
  });
});

describe('fitBuildToTree', () => {
  it('keeps the legal part of a build that breaks the rules', () => {
    const source = createBuild(
      swordsman,
      { Bash: 12, Endure: 3, 'Magnum Break': 2 },
      { jobLevel: 70 },
    );

    expect(fitBuildToTree(swordsman, source)).toEqual(
      createBuild(swordsman, { Bash: 10, 'Magnum Break': 2 }),
    );
  });

  it('leaves any legal build unchanged', () => {
    const property = fc.property(buildHistoryArbitrary, ({ tree, builds }) => {
      expect(fitBuildToTree(tree, builds.at(-1)!)).toEqual(builds.at(-1));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('reaches no illegal build by any sequence of actions', () => {
  const property = fc.property(buildHistoryArbitrary, ({ tree, builds }) => {
    expect(builds.flatMap((build) => listBrokenRules(tree, build))).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
