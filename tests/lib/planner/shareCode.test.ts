import * as fc from 'fast-check';

import { findBuildViolation } from '@/lib/planner/buildValidation';
import { formatRefusal } from '@/lib/planner/messages';
import { createShareCode, parseShareCode } from '@/lib/planner/shareCode';
import {
  buildHistoryArbitrary,
  BUNDLED_TREES,
  createBuild,
  getTree,
  PROPERTY_OPTIONS,
} from '@/tests/support/skillTrees';

const knight = getTree('Knight');
const BUILD = createBuild(knight, { Bash: 10, Provoke: 5, Endure: 1, 'Peco Peco Riding': 1 });
// Players keep codes, so this one must parse in every later version.
const CODE = 'SW1-KNIGHT-99-50-50-5J1E2A55A-SAYT';

function getRefusalMessage(text) {
  return formatRefusal(parseShareCode(BUNDLED_TREES, text).refusal!);
}

it('writes the version 1 format', () => {
  expect(createShareCode(BUILD)).toBe(CODE);
});

it.each([
  ['alone', CODE],
  ['inside a message', `My SW1-ish Knight build:\n${CODE}\nTry it and tell me 2 things`],
  ['inside a Korean message', `제 빌드예요 "${CODE}"로 가져오세요`],
  ['wrapped over lines', CODE.replace(/.{7}/g, '$&\r\n  ')],
  ['in lower case', CODE.toLowerCase()],
  ['with typographic dashes', CODE.replaceAll('-', '\u2013')],
  ['with zero-width spaces', [...CODE].join('\u200b')],
  ['in full-width letters', CODE.replace('SW1', 'ＳＷ１')],
])('imports a code %s', (_, text) => {
  expect(parseShareCode(BUNDLED_TREES, text)).toEqual({ tree: knight, build: BUILD });
});

it.each([
  ['Bash 11', createBuild(knight, { Bash: 11 }), 'Bash cannot go above level 10.'],
  ['a locked skill', createBuild(knight, { Endure: 1 }), 'Endure needs Provoke 5.'],
  [
    'too many points',
    createBuild(knight, { 'Spear Mastery': 10 }, { jobLevel: 8 }),
    'It spends 3 points more than its job levels give.',
  ],
  ['job level 51', { ...BUILD, jobLevel: 51 }, 'Job level must be from 1 to 50.'],
  [
    "another job's skill",
    { ...BUILD, skills: [{ skillId: 28, level: 1 }] },
    'It has a skill that this job cannot learn (no. 28).',
  ],
  ['an unknown job', { ...BUILD, job: 'Chef' }, 'This version of the app has no job named CHEF.'],
])('refuses a code holding %s with the reason', (_, build, expectedMessage) => {
  expect(getRefusalMessage(createShareCode(build))).toBe(expectedMessage);
});

it.each([
  ['empty text', '', 'codeNotFound'],
  ['a truncated code', CODE.slice(0, -3), 'codeDamaged'],
  ['a newer version', CODE.replace('SW1', 'SW2'), 'unsupportedVersion'],
  ['a huge paste', CODE.repeat(1000), 'textTooLong'],
])('refuses %s', (_, text, expectedCode) => {
  expect(parseShareCode(BUNDLED_TREES, text).refusal?.code).toBe(expectedCode);
});

it('refuses every code with one mistyped character', () => {
  const typos = [...CODE].flatMap((original, index) =>
    [...'ABJZ0159-']
      .filter((character) => character !== original)
      .map((character) => CODE.slice(0, index) + character + CODE.slice(index + 1)),
  );

  expect(typos.filter((text) => !parseShareCode(BUNDLED_TREES, text).refusal)).toEqual([]);
});

it('round-trips any legal build', () => {
  const property = fc.property(buildHistoryArbitrary, ({ tree, builds }) => {
    const build = builds.at(-1)!;
    expect(parseShareCode([tree], createShareCode(build))).toEqual({ tree, build });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('answers any text with a legal build or a complete message', () => {
  const level = fc.nat(120);
  const forgedCode = fc
    .record({
      job: fc.constantFrom('Knight', 'Swordman', ''),
      baseLevel: level,
      jobLevel: level,
      firstJobLevel: level,
      skills: fc.array(fc.record({ skillId: fc.nat(70), level: fc.nat(27) }), { maxLength: 4 }),
    })
    .map(createShareCode);
  const splicedCode = fc
    .tuple(fc.nat(CODE.length), fc.string({ unit: 'binary' }), fc.nat(CODE.length))
    .map(([start, insertion, end]) => CODE.slice(0, start) + insertion + CODE.slice(end));
  const property = fc.property(fc.oneof(fc.string(), forgedCode, splicedCode), (text) => {
    const result = parseShareCode(BUNDLED_TREES, text);
    if (result.refusal) expect(formatRefusal(result.refusal)).not.toMatch(/undefined|missing/);
    else expect(findBuildViolation(result.tree, result.build)).toBeNull();
  });

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2000 });
});
