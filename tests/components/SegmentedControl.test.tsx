import { screen } from '@testing-library/react-native';

import { TabScreen } from '@/components/navigation/TabScreen';
import { installFakeApi } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

// Browsers size a row to its content, so no browser flow can show this fault.
it("has no growing segments in a tab's header, where Yoga would give it the whole width", async () => {
  installFakeApi();
  renderScreen(() => <TabScreen title="Market">{null}</TabScreen>);

  const segment = await screen.findByRole('tab', { name: 'RoZ' });

  expect(segment.props.className).not.toContain('grow');
});
