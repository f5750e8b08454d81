import { gunzipSync, strFromU8 } from 'fflate';

export function decodeCatalogAsset<Row>(bytes: Uint8Array): Row[] {
  // The export escapes every non-ASCII character, so the cheaper Latin-1 decoder is exact.
  return JSON.parse(strFromU8(gunzipSync(bytes), true));
}
