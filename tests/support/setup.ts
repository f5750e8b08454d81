import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { setLocale } from '@/lib/i18n';
import { useDraftStore } from '@/stores/communityDrafts';
import { useConfirmationStore } from '@/stores/confirmation';
import { useConnectionStore } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';
import { usePushPermissionStore } from '@/stores/pushPermission';
import { useSessionStore } from '@/stores/session';
import { useToastStore } from '@/stores/toast';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
// The app loads fonts before its first screen. Unloaded, each icon would update after its test.
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => {} }));

// A file's first render loads React Native's modules lazily, which outlasts the default of 1 s.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  useConfirmationStore.setState(useConfirmationStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useDraftStore.setState(useDraftStore.getInitialState());
  usePreferences.setState(usePreferences.getInitialState());
  usePushPermissionStore.setState(usePushPermissionStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  setLocale('en');
  await AsyncStorage.clear();
});
