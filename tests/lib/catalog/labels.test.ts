import {
  formatDropOdds,
  formatDropRate,
  formatItemKind,
  groupMapsByArea,
} from '@/lib/catalog/labels';

it.each([
  [0.01, '0.01%'],
  [1.5, '1.5%'],
  [53.35, '53.35%'],
  [100, '100%'],
])('writes the rate %d as %s', (rate, expected) => {
  expect(formatDropRate(rate)).toBe(expected);
});

it('gives the odds of a rare drop', () => {
  expect(formatDropOdds(0.01)).toBe('1 in 10,000');
});

it('gives no odds for a common drop', () => {
  expect(formatDropOdds(70)).toBeNull();
});

it('names every slot that a headgear covers', () => {
  const equipLocations = ['Head_Top', 'Head_Mid'];
  expect(formatItemKind({ type: 'Armor', subtype: null, equipLocations })).toBe(
    'Headgear · top, middle',
  );
});

it('calls a weapon of an unknown subtype a weapon', () => {
  expect(formatItemKind({ type: 'Weapon', subtype: 'Fist', equipLocations: [] })).toBe('Weapon');
});

it('groups maps by area and keeps unknown codes', () => {
  expect(groupMapsByArea(['prt_fild08', 'new_1-3', 'mjolnir_04', 'prt_fild01'])).toEqual([
    { areaName: 'Prontera Field', codes: ['prt_fild08', 'prt_fild01'] },
    { areaName: 'Other maps', codes: ['new_1-3'] },
    { areaName: 'Mt. Mjolnir', codes: ['mjolnir_04'] },
  ]);
});
