import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { Screen } from '@/components/navigation/Screen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { renderScreen } from '@/tests/support/renderScreen';

function EditedForm() {
  useDiscardGuard(true);
  return <Screen title="Form">{null}</Screen>;
}

it('stays on an edited form when the user keeps editing', async () => {
  const { hasGoneBack } = renderScreen(EditedForm);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(hasGoneBack()).toBe(false);
});

it('leaves an edited form when the user discards it', async () => {
  const { hasGoneBack } = renderScreen(EditedForm);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});
