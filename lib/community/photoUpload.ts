import { ApiError } from '@/lib/api/errors';
import { preparePhoto, type Photo } from '@/lib/community/photos';
import type { PostImage } from '@/lib/community/types';
import type { FileUpload, FileUploader } from '@/lib/services/fileUploader';

function parseErrorBody(body: string): object {
  try {
    return Object(JSON.parse(body));
  } catch {
    return {}; // A proxy's error page is not JSON.
  }
}

/** Converts and uploads `photo`. Every failure is an `ApiError`. */
export async function uploadPhoto(
  uploader: FileUploader,
  photo: Photo,
  upload: Omit<FileUpload, 'fileUri'>,
): Promise<PostImage> {
  const fileUri = await preparePhoto(photo).catch(() => {
    throw new ApiError(0, { code: 'image_corrupt', message: 'The photo cannot be decoded' });
  });
  const { status, body } = await uploader.uploadFile({ ...upload, fileUri }).catch(() => {
    throw new ApiError(0, { code: 'network', message: `POST ${upload.url}: network error` });
  });
  if (status === 201) return JSON.parse(body);
  throw new ApiError(status, status === 413 ? { code: 'image_too_large' } : parseErrorBody(body));
}
