import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { hasErrorCode } from '@/lib/api/errors';
import type { Photo } from '@/lib/community/photos';
import { uploadPhoto } from '@/lib/community/photoUpload';
import type { PostImage } from '@/lib/community/types';
import { createUuid } from '@/lib/uuid';
import { endSession, getSessionToken } from '@/stores/session';

/** A photo that the server does not have yet. */
export interface PhotoUpload {
  id: string;
  photo: Photo;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

export interface PhotoUploads {
  uploads: PhotoUpload[];
  addPhotos(photos: Photo[]): void;
  retryUpload(upload: PhotoUpload): void;
  removeUpload(upload: PhotoUpload): void;
}

/** Uploads photos one at a time, which keeps their order. Unmounting cancels the rest. */
export function usePhotoUploads(onUploaded: (image: PostImage) => void): PhotoUploads {
  const { apiUrl, fileUploader, tokenStore } = useServices();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const onUploadedRef = useRef(onUploaded);
  useEffect(() => {
    onUploadedRef.current = onUploaded;
  });

  const { id: activeId, photo: activePhoto } = uploads.find((upload) => !upload.error) ?? {};

  useEffect(() => {
    if (!activeId || !activePhoto) return;
    const controller = new AbortController();
    uploadPhoto(fileUploader, activePhoto, {
      url: `${apiUrl}/images`,
      headers: { Authorization: `Bearer ${getSessionToken()}` },
      signal: controller.signal,
      onProgress: (progress) => setUploads(updateUpload(activeId, { progress })),
    }).then(
      (image) => {
        if (controller.signal.aborted) return;
        onUploadedRef.current(image);
        setUploads(omitUpload(activeId));
      },
      (error) => {
        if (controller.signal.aborted) return;
        setUploads(updateUpload(activeId, { error }));
        // The upload bypasses the API client, which handles every other 401.
        if (hasErrorCode(error, 'unauthorized')) void endSession(tokenStore, 'expired');
      },
    );
    return () => controller.abort();
  }, [activeId, activePhoto, apiUrl, fileUploader, tokenStore]);

  function addPhotos(photos: Photo[]): void {
    const added = photos.map((photo) => ({ id: createUuid(), photo, progress: 0 }));
    setUploads((current) => [...current, ...added]);
  }

  return {
    uploads,
    addPhotos,
    // A retry goes to the end of the queue, so that it does not interrupt a running upload.
    retryUpload({ id, photo }) {
      setUploads(omitUpload(id));
      addPhotos([photo]);
    },
    removeUpload: ({ id }) => setUploads(omitUpload(id)),
  };
}

function updateUpload(id: string, changes: Partial<PhotoUpload>) {
  return (uploads: PhotoUpload[]) =>
    uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload));
}

function omitUpload(id: string) {
  return (uploads: PhotoUpload[]) => uploads.filter((upload) => upload.id !== id);
}
