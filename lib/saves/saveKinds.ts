import type { Schemas } from '@/lib/api/client';

export type SkillBuildContent = Omit<Schemas['SkillBuildInput'], 'updatedAt'>;
export type OutfitContent = Omit<Schemas['OutfitInput'], 'updatedAt'>;

type ContentByKind = { skillBuild: SkillBuildContent; outfit: OutfitContent };

interface SaveMetadata {
  id: string;
  updatedAt: string;
}

export type SaveKind = keyof ContentByKind;
export type SaveContent<Kind extends SaveKind> = ContentByKind[Kind];
export type Save<Kind extends SaveKind> = SaveContent<Kind> & SaveMetadata;
export type SkillBuild = Save<'skillBuild'>;
export type Outfit = Save<'outfit'>;

export const SAVE_KINDS: SaveKind[] = ['skillBuild', 'outfit'];
export const MAX_SAVES_PER_KIND = 200;
export const MAX_SAVE_NAME_LENGTH = 40;

export function compareNewestFirst(left: SaveMetadata, right: SaveMetadata): number {
  return Date.parse(right.updatedAt) - Date.parse(left.updatedAt);
}

type UnknownObject = Record<string, unknown>;

export function isObject(value: unknown): value is UnknownObject {
  return typeof value === 'object' && value !== null;
}

function isIndex(value: unknown): boolean {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0;
}

function isOptionalIndex(value: unknown): boolean {
  return value === null || value === undefined || isIndex(value);
}

const CONTENT_VALIDATORS: Record<SaveKind, (value: UnknownObject) => boolean> = {
  skillBuild: ({ baseLevel, jobLevel, firstJobLevel, skills }) =>
    isIndex(baseLevel) &&
    isIndex(jobLevel) &&
    isOptionalIndex(firstJobLevel) &&
    Array.isArray(skills) &&
    skills.every((entry) => isObject(entry) && isIndex(entry.skillId) && isIndex(entry.level)),
  outfit: ({ gender, hair, hairColor, slots }) =>
    (gender === 'male' || gender === 'female') &&
    isIndex(hair) &&
    isIndex(hairColor) &&
    isObject(slots) &&
    Object.values(slots).every(isOptionalIndex),
};

export function isSave<Kind extends SaveKind>(kind: Kind, value: unknown): value is Save<Kind> {
  return (
    isObject(value) &&
    typeof value.id === 'string' &&
    typeof value.name === 'string' &&
    typeof value.job === 'string' &&
    typeof value.updatedAt === 'string' &&
    !Number.isNaN(Date.parse(value.updatedAt)) &&
    CONTENT_VALIDATORS[kind](value)
  );
}
