/** The development entry: the same app as `/index.ts`, with fakes handed in. */

import { registerRootComponent } from 'expo';
import { Platform, View } from 'react-native';

import { App } from '@/app/App';
import { AdPlaceholder } from '@/dev/fakes/AdPlaceholder';
import { browserServices } from '@/dev/fakes/browserServices';
import { fakePushGateway, promptForPermission } from '@/dev/fakes/push/fakePushGateway';
import { FakePushOverlay } from '@/dev/fakes/push/FakePushOverlay';
import { API_URL } from '@/dev/serviceUrls';
import { bundledAssetReader } from '@/lib/services/assetReader';
import type { Services } from '@/lib/services/services';
import { systemShareSheet } from '@/lib/services/shareSheet';
import { nativeFileUploader } from '@/lib/services/fileUploader';
import { secureTokenStore } from '@/lib/services/tokenStore';

const services: Services = {
  apiUrl: API_URL,
  assetReader: bundledAssetReader,
  tokenStore: secureTokenStore,
  shareSheet: systemShareSheet,
  fileUploader: nativeFileUploader,
  pushGateway: fakePushGateway,
  openSystemSettings: promptForPermission,
  AdSlot: AdPlaceholder,
  ...(Platform.OS === 'web' && browserServices),
};

function DevelopmentApp() {
  return (
    <View style={{ flex: 1 }}>
      <App services={services} />
      <FakePushOverlay />
    </View>
  );
}

registerRootComponent(DevelopmentApp);
