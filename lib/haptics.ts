import * as Haptics from 'expo-haptics';

// A device without a haptic engine rejects the call, which must not fail the user's action.
const ignoreRejection = (): void => {};

export function playTapHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreRejection);
}

export function playWarningHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreRejection);
}
