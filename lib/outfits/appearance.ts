import { HAIR_STYLES } from '@/constants/outfits/hairStyles';
import { HAIR_COLORS } from '@/constants/outfits/palette';
import {
  OUTFIT_JOBS,
  OUTFIT_SLOTS,
  type Gender,
  type OutfitJob,
  type OutfitSlot,
} from '@/constants/outfits/types';
import type { Schemas } from '@/lib/api/client';

/** The item id in each slot. An item that covers several slots repeats its id. */
export type EquippedSlots = Record<OutfitSlot, number | null>;

/** Everything that determines how the character is drawn. */
export interface Appearance {
  job: OutfitJob;
  gender: Gender;
  hair: number;
  hairColor: number;
  slots: EquippedSlots;
}

export type SavedAppearance = Pick<Schemas['OutfitInput'], keyof Appearance>;

export const EMPTY_SLOTS: EquippedSlots = {
  top: null,
  mid: null,
  low: null,
  garment: null,
  costume: null,
};

export const DEFAULT_APPEARANCE: Appearance = {
  job: 'Mage',
  gender: 'female',
  hair: 2,
  hairColor: 0,
  slots: EMPTY_SLOTS,
};

/** The character that advertises the simulator: a Wizard Hat and a Manteau. */
export const SHOWCASE_APPEARANCE: Appearance = {
  ...DEFAULT_APPEARANCE,
  slots: { ...EMPTY_SLOTS, top: 2252, garment: 2505 },
};

// A save from a newer app version can name a job, hair style or color that this one lacks.
export function getHairStyle(index: number): (typeof HAIR_STYLES)[number] {
  return HAIR_STYLES[index] ?? HAIR_STYLES[0];
}

export function getHairColor(index: number): (typeof HAIR_COLORS)[number] {
  return HAIR_COLORS[index] ?? HAIR_COLORS[0];
}

export function readAppearance({
  job,
  gender,
  hair,
  hairColor,
  slots,
}: SavedAppearance): Appearance {
  const equippedSlots = { ...EMPTY_SLOTS };
  for (const slot of OUTFIT_SLOTS) equippedSlots[slot] = slots[slot] ?? null;
  return {
    job: OUTFIT_JOBS.find((candidate) => candidate === job) ?? DEFAULT_APPEARANCE.job,
    gender,
    hair,
    hairColor,
    slots: equippedSlots,
  };
}

export function isSameAppearance(first: Appearance, second: Appearance): boolean {
  return (
    first.job === second.job &&
    first.gender === second.gender &&
    first.hair === second.hair &&
    first.hairColor === second.hairColor &&
    OUTFIT_SLOTS.every((slot) => first.slots[slot] === second.slots[slot])
  );
}
