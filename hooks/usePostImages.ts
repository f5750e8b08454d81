import { Image, type ImageSource } from 'expo-image';
import { useEffect, useMemo } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Schemas } from '@/lib/api/client';
import { sessionEndEmitter, useSessionStore } from '@/stores/session';

/** Images are for members only, so each request carries the session token. */
export function useImageSource(imageId: string, size: Schemas['ImageSize']): ImageSource {
  const { apiUrl } = useServices();
  const token = useSessionStore((state) => state.session?.token);
  return useMemo(
    () => ({
      uri: `${apiUrl}/images/${imageId}?size=${size}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [apiUrl, imageId, size, token],
  );
}

/** Removes downloaded images from the phone when a session ends. Mount it once. */
export function useImageCacheCleanup(): void {
  useEffect(() => sessionEndEmitter.subscribe(() => void Image.clearDiskCache()), []);
}
