import { turnFacing } from '@/lib/outfits/facing';

it.each([
  [1, 'right'],
  [-1, 'left'],
  [4, 'front'],
  [-6, 'back'],
])('turns from the front by %i steps to %s', (stepCount, expected) => {
  expect(turnFacing('front', stepCount)).toBe(expected);
});
