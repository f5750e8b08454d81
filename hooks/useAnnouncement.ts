import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes screen readers say each new `message`. On phones, `role="alert"` alone says nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
