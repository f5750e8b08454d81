import type { ComponentType } from 'react';

import type { AssetReader } from '@/lib/services/assetReader';
import type { FileUploader } from '@/lib/services/fileUploader';
import type { PushGateway } from '@/lib/services/pushGateway';
import type { ShareSheet } from '@/lib/services/shareSheet';
import type { TokenStore } from '@/lib/services/tokenStore';

export type AdSlot = ComponentType<{ placement: 'list' | 'detail' }>;

/** The adapters that an entry point hands to `<App>`. */
export interface Services {
  apiUrl: string;
  assetReader: AssetReader;
  tokenStore: TokenStore;
  pushGateway: PushGateway;
  openSystemSettings: () => Promise<unknown>;
  shareSheet: ShareSheet;
  fileUploader: FileUploader;
  AdSlot: AdSlot;
}
