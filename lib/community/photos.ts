/** Picks photos, and converts them to a format and size that the server accepts. */

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const MAX_UPLOAD_PIXELS = 50_000_000;
// The server stores no larger edge.
const MAX_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 0.9;
// Screenshots use these. JPEG would blur their text and drop their transparency.
const UNCONVERTED_MIME_TYPES = ['image/png', 'image/webp'];

export type Photo = ImagePickerAsset;

/** The system picker needs no permission. Some Android pickers ignore `selectionLimit`. */
export async function pickPhotos(selectionLimit: number): Promise<Photo[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  });
  return assets ?? [];
}

/** Returns the URI of the file to upload. The picker passes HEIC, GIF and AVIF through as is. */
export async function preparePhoto(photo: Photo): Promise<string> {
  const isUploadable =
    UNCONVERTED_MIME_TYPES.includes(photo.mimeType ?? '') &&
    (photo.fileSize ?? Infinity) <= MAX_UPLOAD_BYTES &&
    photo.width * photo.height <= MAX_UPLOAD_PIXELS;
  if (isUploadable) return photo.uri;

  const context = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > MAX_EDGE_PIXELS) {
    context.resize({ [photo.width > photo.height ? 'width' : 'height']: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}
