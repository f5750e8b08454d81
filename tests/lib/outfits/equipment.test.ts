import * as fc from 'fast-check';

import { OUTFIT_SLOTS } from '@/constants/outfits/types';
import { EMPTY_SLOTS } from '@/lib/outfits/appearance';
import { equipItem, listEquippedItemIds, unequipItem } from '@/lib/outfits/equipment';
import { COSTUME_ITEMS, getCostumeItem } from '@/tests/support/costumes';

const equipAll = (...names: string[]) => names.map(getCostumeItem).reduce(equipItem, EMPTY_SLOTS);

it('fills every slot that an item covers', () => {
  expect(equipAll('Goggles')).toEqual({ ...EMPTY_SLOTS, top: 2224, mid: 2224 });
});

it('removes every item that a multi-slot item clashes with', () => {
  expect(equipAll('Crown', 'Glasses', 'Pipe', 'Manteau', 'Munak Hat')).toEqual(
    equipAll('Manteau', 'Munak Hat'),
  );
});

it('frees all the slots of a multi-slot item when one of them is taken', () => {
  expect(equipAll('Munak Hat', 'Glasses')).toEqual(equipAll('Glasses'));
});

it('frees all the slots of an unequipped item', () => {
  expect(unequipItem(equipAll('Munak Hat'), 2264)).toEqual(EMPTY_SLOTS);
});

it('lists a multi-slot item once', () => {
  expect(listEquippedItemIds(equipAll('Goggles', 'Pipe'))).toEqual([2224, 2268]);
});

it('never leaves an item in only some of its slots', () => {
  const property = fc.property(
    fc.array(fc.constantFrom(...COSTUME_ITEMS), { maxLength: 30, size: 'max' }),
    (items) => {
      const slots = items.reduce(equipItem, EMPTY_SLOTS);
      for (const item of items) {
        expect([[], item.slots]).toContainEqual(
          OUTFIT_SLOTS.filter((slot) => slots[slot] === item.id),
        );
      }
    },
  );

  fc.assert(property, { seed: 1 });
});
