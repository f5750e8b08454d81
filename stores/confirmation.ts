import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

/** Shows a dialog and resolves to the user's answer. Close any open `Sheet` first. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  Keyboard.dismiss();
  answerConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } }),
  );
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}
