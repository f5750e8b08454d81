import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Linking } from 'react-native';

import { App } from '@/app/App';
import { bundledAssetReader } from '@/lib/services/assetReader';
import { unavailablePushGateway } from '@/lib/services/pushGateway';
import type { Services } from '@/lib/services/services';
import { systemShareSheet } from '@/lib/services/shareSheet';
import { nativeFileUploader } from '@/lib/services/fileUploader';
import { secureTokenStore } from '@/lib/services/tokenStore';

const services: Services = {
  // app.config.js stops the build unless this is an HTTPS URL.
  apiUrl: process.env.EXPO_PUBLIC_API_URL as string,
  assetReader: bundledAssetReader,
  tokenStore: secureTokenStore,
  shareSheet: systemShareSheet,
  fileUploader: nativeFileUploader,
  openSystemSettings: () => Linking.openSettings(),
  // A platform build replaces these two: see docs/platform-build.md.
  pushGateway: unavailablePushGateway,
  AdSlot: () => null,
};

registerRootComponent(() => createElement(App, { services }));
