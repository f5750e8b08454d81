import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** What importing a bundled file evaluates to. */
export type AssetModule = number;

export interface AssetReader {
  readBytes: (assetModule: AssetModule) => Promise<Uint8Array>;
}

export const bundledAssetReader: AssetReader = {
  async readBytes(assetModule) {
    // In an Android release build `uri` is a resource name. This copies it to a readable file.
    const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
    if (!localUri) throw new Error(`The asset ${name} has no localUri`);
    return new File(localUri).bytes();
  },
};
