import type { HairColor } from '@/constants/outfits/types';

/** Illustration colors. They are the same in the light and dark themes. */
export const COLORS = {
  outline: '#33243B',
  shadow: '#3B1A5C',
  skin: '#FFE3CC',
  skinShade: '#F5BFA3',
  blush: '#FF8E9B',
  mannequin: '#E2D8F5',
  mannequinOutline: '#BBAAE0',
  white: '#FFFFFF',
  cream: '#FFF3DA',
  mist: '#D5DCF0',
  steel: '#C3CEDF',
  steelDark: '#7F8DA8',
  slate: '#5B607C',
  charcoal: '#45425C',
  gold: '#FFCB47',
  goldDark: '#DE9426',
  straw: '#F0D08A',
  tan: '#DBA566',
  leather: '#A96B3F',
  leatherDark: '#6F452F',
  orange: '#FF9A47',
  red: '#E8474F',
  wine: '#A62B4D',
  pink: '#FFA9C2',
  pinkDark: '#F2709C',
  lilac: '#C5A6F5',
  purple: '#8353C9',
  plum: '#57388A',
  indigo: '#5C5FDB',
  navy: '#38437F',
  blue: '#3F87E8',
  sky: '#A5E1FF',
  teal: '#27B5A8',
  lime: '#94D95B',
  green: '#4BA85A',
  forest: '#2F7350',
} as const;

/** Saves store an index into this list, so entries are only ever appended. */
export const HAIR_COLORS = [
  {
    name: 'ginger',
    paints: { hair: '#F79B4A', hairShade: '#D4702B', hairLight: '#FFCB8A', iris: '#2FB585' },
  },
  {
    name: 'blond',
    paints: { hair: '#FBD871', hairShade: '#DBA53F', hairLight: '#FFF4C2', iris: '#449BEF' },
  },
  {
    name: 'brown',
    paints: { hair: '#9C6644', hairShade: '#70432C', hairLight: '#C9946A', iris: '#D18B33' },
  },
  {
    name: 'black',
    paints: { hair: '#4C4866', hairShade: '#343048', hairLight: '#7C79A1', iris: '#A8703F' },
  },
  {
    name: 'silver',
    paints: { hair: '#E2E5F2', hairShade: '#AAB0CE', hairLight: '#FFFFFF', iris: '#E2556B' },
  },
  {
    name: 'red',
    paints: { hair: '#E2504F', hairShade: '#AD2F41', hairLight: '#FF9384', iris: '#E3A12F' },
  },
  {
    name: 'pink',
    paints: { hair: '#FFA3C4', hairShade: '#E36F9F', hairLight: '#FFD9E7', iris: '#9B62E0' },
  },
  {
    name: 'purple',
    paints: { hair: '#A580E6', hairShade: '#7753BD', hairLight: '#D4BDFF', iris: '#E3629F' },
  },
  {
    name: 'blue',
    paints: { hair: '#5E9FF0', hairShade: '#3A6DC4', hairLight: '#A9D3FF', iris: '#24B3C2' },
  },
  {
    name: 'green',
    paints: { hair: '#66C184', hairShade: '#3A9160', hairLight: '#B0EBB8', iris: '#C9862E' },
  },
  {
    name: 'teal',
    paints: { hair: '#54CCCB', hairShade: '#2C989F', hairLight: '#B3F2EC', iris: '#E07A45' },
  },
  {
    name: 'navy',
    paints: { hair: '#4A569E', hairShade: '#333B73', hairLight: '#8492D9', iris: '#E0AE3A' },
  },
] as const satisfies readonly HairColor[];
