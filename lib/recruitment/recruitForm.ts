import type { Schemas } from '@/lib/api/client';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import type { RecruitKind, RecruitPurpose } from '@/lib/recruitment/recruit';
import { countCharacters } from '@/lib/text';

export const SLOT_RANGE = { min: 1, max: 11 };
const TITLE_LENGTH = { min: 2, max: 80 };
const LEVEL_RANGE = { min: 1, max: 300 };
const MAX_CHARACTER_NAME_LENGTH = 23;

export interface RecruitForm {
  server: GameServer;
  kind: RecruitKind;
  purpose: RecruitPurpose;
  title: string;
  minLevel: string;
  maxLevel: string;
  slots: number;
  contactName: string;
  startsAt: number | null;
}

export type RecruitFormErrors = Partial<Record<keyof RecruitForm, string>>;

export function createRecruitForm(server: GameServer): RecruitForm {
  return {
    server,
    kind: 'party',
    purpose: 'leveling',
    title: '',
    minLevel: '1',
    maxLevel: '99',
    slots: 4,
    contactName: '',
    startsAt: null,
  };
}

export function validateCharacterName(name: string): string | undefined {
  const length = countCharacters(name);
  if (length === 0) return t('recruitment.form.nameMissing');
  if (length <= MAX_CHARACTER_NAME_LENGTH) return undefined;
  return t('recruitment.form.nameTooLong', { max: MAX_CHARACTER_NAME_LENGTH });
}

function parseLevel(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function validateLevel(level: number): string | undefined {
  const isInRange = level >= LEVEL_RANGE.min && level <= LEVEL_RANGE.max;
  return isInRange ? undefined : t('recruitment.form.invalidLevel', LEVEL_RANGE);
}

/** Returns a message for each invalid field, in the order of the form. */
export function validateRecruitForm(form: RecruitForm, now: number): RecruitFormErrors {
  const titleLength = countCharacters(form.title);
  const minLevel = parseLevel(form.minLevel);
  const maxLevel = parseLevel(form.maxLevel);
  const errors = {
    title:
      (titleLength < TITLE_LENGTH.min || titleLength > TITLE_LENGTH.max) &&
      t('recruitment.form.invalidTitle', TITLE_LENGTH),
    contactName: validateCharacterName(form.contactName),
    minLevel: validateLevel(minLevel),
    maxLevel:
      validateLevel(maxLevel) ??
      (maxLevel < minLevel && t('recruitment.form.levelsReversed', { min: minLevel })),
    startsAt: form.startsAt !== null && form.startsAt < now && t('recruitment.form.startPassed'),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}

export function buildRecruitRequest(form: RecruitForm): Schemas['RecruitCreate'] {
  return {
    ...form,
    minLevel: parseLevel(form.minLevel),
    maxLevel: parseLevel(form.maxLevel),
    startsAt: form.startsAt === null ? null : new Date(form.startsAt).toISOString(),
  };
}
