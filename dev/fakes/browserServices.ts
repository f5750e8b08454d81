/** Replacements for the phone services that the browser preview lacks. */

import { Asset } from 'expo-asset';

import { browserFileUploader } from '@/dev/fakes/browserFileUploader';
import type { Services } from '@/lib/services/services';
import { showToast } from '@/stores/toast';

const TOKEN_KEY = 'stallwatch.dev.token';

export const browserServices = {
  assetReader: {
    async readBytes(assetModule) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
  },
  tokenStore: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  fileUploader: browserFileUploader,
  shareSheet: {
    async shareText(text) {
      await navigator.clipboard.writeText(text);
      showToast({ message: 'Copied to the clipboard' });
    },
  },
} satisfies Partial<Services>;
