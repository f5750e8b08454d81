import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ErrorState } from '@/components/ui/EmptyState';
import { Stepper } from '@/components/ui/Stepper';
import { ApiError, getErrorMessage } from '@/lib/api/errors';

it('announces why a screen failed to load', () => {
  const error = new ApiError(503);

  render(<ErrorState error={error} onRetry={jest.fn()} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    getErrorMessage(error),
  );
});

it("announces a stepper's new value", () => {
  render(<Stepper label="Slots" value={4} min={1} max={11} onChange={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase Slots' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Slots: 5');
});
