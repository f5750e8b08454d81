import { render, screen } from '@testing-library/react-native';
import { ClipPath, G, Path } from 'react-native-svg';

import { OutfitFigure } from '@/components/outfits/OutfitFigure';
import { getHairColor, SHOWCASE_APPEARANCE } from '@/lib/outfits/appearance';

it('paints the hair in the selected color', () => {
  render(<OutfitFigure appearance={{ ...SHOWCASE_APPEARANCE, hairColor: 8 }} height={200} />);

  const fills = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill);
  expect(fills).toContain(getHairColor(8).paints.hair);
});

it('defines every clip path that it references', () => {
  render(<OutfitFigure appearance={SHOWCASE_APPEARANCE} facing="left" height={200} />);

  const references = screen.UNSAFE_getAllByType(G).flatMap(({ props }) => props.clipPath ?? []);
  const definitions = screen.UNSAFE_getAllByType(ClipPath).map(({ props }) => `url(#${props.id})`);
  expect(references.sort()).toEqual(definitions.sort());
});
