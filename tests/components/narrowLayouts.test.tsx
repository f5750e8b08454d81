import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FittedText } from '@/components/ui/FittedText';
import { installFakeApi } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

function setWindowWidth(width: number) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 844, scale: 2, fontScale: 1.3 });
}

beforeEach(() => void installFakeApi());
afterEach(() => jest.restoreAllMocks());

it.each([
  { width: 300, expectedMultiplier: 1 },
  { width: 400, expectedMultiplier: 1.25 },
  { width: 800, expectedMultiplier: 1.6 },
])(
  'scales fitted text by at most $expectedMultiplier in a window $width wide',
  async ({ width, expectedMultiplier }) => {
    setWindowWidth(width);

    renderScreen(() => <FittedText>Community</FittedText>);

    expect(await screen.findByText('Community')).toHaveProp(
      'maxFontSizeMultiplier',
      expectedMultiplier,
    );
  },
);

it('scrolls a row of chips to its end when the last one is selected', async () => {
  setWindowWidth(320);
  renderScreen(() => (
    <ChipRow selectedIndex={1}>
      <Chip label="Free Board" onPress={jest.fn()} />
      <Chip label="Report Scammers" onPress={jest.fn()} isSelected />
    </ChipRow>
  ));

  fireEvent(await screen.findByText('Free Board'), 'contentSizeChange', 500, 44);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ x: 180 }),
  );
});

it('does not dim the label of a loading button', async () => {
  renderScreen(() => <Button label="Uploading photos" isLoading onPress={jest.fn()} />);

  const button = await screen.findByRole('button', { name: 'Uploading photos' });

  expect(button.props.className).not.toContain('opacity-40');
});
