import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `listener` only, until the returned function is called. */
export function interceptBackButton(listener: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
