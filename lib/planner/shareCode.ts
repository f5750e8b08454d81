/**
 * A share code is `SW1-<job>-<base level>-<job level>-<first job level>-<skills>-<checksum>`.
 * Each skill is its id's distance from the previous id, then its level as a letter (A is 1).
 * An absent first job level and an empty skill list are `0`.
 */

import type { SkillTree } from '@/lib/catalog/types';
import type { Build } from '@/lib/planner/build';
import { type BuildViolation, findBuildViolation } from '@/lib/planner/buildValidation';

export type ShareCodeRefusal =
  | BuildViolation
  | { code: 'textTooLong' | 'codeNotFound' | 'codeDamaged' | 'unsupportedVersion' }
  | { code: 'unknownJob'; job: string };

export type ShareCodeResult =
  { tree: SkillTree; build: Build; refusal?: never } | { refusal: ShareCodeRefusal };

const VERSION = 1;
const MAX_TEXT_LENGTH = 10_000;
const CHECKSUM_LENGTH = 4;
// The largest prime that fits four base-36 digits.
const CHECKSUM_MODULUS = 1_679_609;
const LEVEL_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const PREFIX_PATTERN = /SW(\d+)-/;
const CODE_PATTERN =
  /(SW1-([A-Z0-9]{1,40})-(\d{1,3})-(\d{1,3})-(\d{1,3})-(0|(?:[1-9]\d{0,9}[A-Z])+))-([A-Z0-9]{4})/;
const SKILL_PATTERN = /(\d+)([A-Z])/g;
// Whitespace, and the soft hyphens and zero-width characters that chat apps insert to wrap a line.
const IGNORED_CHARACTERS = /[\s\u00ad\u200b-\u200f\u2060]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

function computeChecksum(body: string): string {
  const hash = [...body].reduce(
    (sum, character) => (sum * 131 + character.charCodeAt(0)) % CHECKSUM_MODULUS,
    0,
  );
  return hash.toString(36).toUpperCase().padStart(CHECKSUM_LENGTH, '0');
}

function encodeJob(jobId: string): string {
  return jobId.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

function encodeSkills(skills: Build['skills']): string {
  const tokens = skills.map(({ skillId, level }, index) => {
    const previousId = skills[index - 1]?.skillId ?? 0;
    return `${skillId - previousId}${LEVEL_LETTERS[level - 1]}`;
  });
  return tokens.join('') || '0';
}

function decodeSkills(encoded: string): Build['skills'] {
  let skillId = 0;
  return [...encoded.matchAll(SKILL_PATTERN)].map(([, distance, letter = '']) => {
    skillId += Number(distance);
    return { skillId, level: LEVEL_LETTERS.indexOf(letter) + 1 };
  });
}

export function createShareCode(build: Build): string {
  const body = [
    `SW${VERSION}`,
    encodeJob(build.job),
    build.baseLevel,
    build.jobLevel,
    build.firstJobLevel ?? 0,
    encodeSkills(build.skills),
  ].join('-');
  return `${body}-${computeChecksum(body)}`;
}

function explainMismatch(normalizedText: string): ShareCodeRefusal {
  const prefix = PREFIX_PATTERN.exec(normalizedText);
  if (!prefix) return { code: 'codeNotFound' };
  return { code: Number(prefix[1]) > VERSION ? 'unsupportedVersion' : 'codeDamaged' };
}

/** Returns the legal build that the first share code in `text` holds, or a refusal. */
export function parseShareCode(trees: readonly SkillTree[], text: string): ShareCodeResult {
  if (text.length > MAX_TEXT_LENGTH) return { refusal: { code: 'textTooLong' } };
  const normalizedText = text
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
    .replace(DASHES, '-')
    .toUpperCase();
  const match = CODE_PATTERN.exec(normalizedText);
  if (!match) return { refusal: explainMismatch(normalizedText) };

  const [, body = '', job = '', baseLevel, jobLevel, firstJobLevel, skills = '', checksum] = match;
  if (checksum !== computeChecksum(body)) return { refusal: { code: 'codeDamaged' } };
  const tree = trees.find(({ id }) => encodeJob(id) === job);
  if (!tree) return { refusal: { code: 'unknownJob', job } };

  const build: Build = {
    job: tree.id,
    baseLevel: Number(baseLevel),
    jobLevel: Number(jobLevel),
    firstJobLevel: tree.tiers.length > 1 ? Number(firstJobLevel) : null,
    skills: decodeSkills(skills),
  };
  const refusal = findBuildViolation(tree, build);
  return refusal ? { refusal } : { tree, build };
}
