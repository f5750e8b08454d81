import { readFileSync } from 'node:fs';

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesProvider } from '@/app/ServicesProvider';
import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { unavailablePushGateway } from '@/lib/services/pushGateway';
import type { Services } from '@/lib/services/services';
import { useSessionStore } from '@/stores/session';
import { FAKE_API_URL } from '@/tests/support/fakeApi';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';

const Stack = createNativeStackNavigator();

export function createServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: FAKE_API_URL,
    // Jest makes an imported asset evaluate to its path.
    assetReader: { readBytes: async (assetModule) => readFileSync(assetModule) },
    tokenStore: { getToken: async () => null, setToken: jest.fn(), deleteToken: jest.fn() },
    pushGateway: unavailablePushGateway,
    fileUploader: { uploadFile: jest.fn() },
    openSystemSettings: jest.fn(async () => {}),
    shareSheet: { shareText: jest.fn(async () => {}) },
    AdSlot: () => <Text>Advertisement</Text>,
    ...overrides,
  };
}

interface RenderOptions {
  params?: object;
  isSignedIn?: boolean;
  services?: Partial<Services>;
}

/**
 * Renders a screen or component with the app's providers, pushed over an empty screen.
 * `navigations` records each attempt to open another screen, as `{name, params}`.
 */
export function renderScreen(Component: ComponentType<any>, options: RenderOptions = {}) {
  if (options.isSignedIn) {
    useSessionStore.setState({ session: { token: 'test-token', userId: TEST_USER_ID } });
  }
  const services = createServices(options.services);
  const navigationRef = createNavigationContainerRef();
  const navigations: unknown[] = [];
  render(
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{
            routes: [{ name: 'Previous' }, { name: 'Subject', params: options.params }],
          }}
          onUnhandledAction={({ payload }) => navigations.push(payload)}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous">{() => null}</Stack.Screen>
            <Stack.Screen name="Subject" component={Component} />
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
        <ConfirmationHost />
      </ServicesProvider>
    </GestureHandlerRootView>,
  );
  return { services, navigations, hasGoneBack: () => !navigationRef.canGoBack() };
}

/** Lets the effects and query notifications that are already scheduled run. */
export async function waitForPendingUpdates(): Promise<void> {
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}
