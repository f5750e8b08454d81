import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { getErrorMessage } from '@/lib/api/errors';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}

/** Shows `successMessage` or the error when `action` settles. Resolves to true on success. */
export async function showOutcomeToast(
  action: Promise<unknown>,
  successMessage: string,
): Promise<boolean> {
  try {
    await action;
    showToast({ message: successMessage });
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
