import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/community/Thumbnail';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { PhotoUpload, PhotoUploads } from '@/hooks/usePhotoUploads';
import { getErrorMessage } from '@/lib/api/errors';
import { pickPhotos } from '@/lib/community/photos';
import { MAX_IMAGE_COUNT } from '@/lib/community/postForm';
import type { PostImage } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

const TILE_CLASSES = 'h-[76px] w-[76px] overflow-hidden rounded-control';

interface AttachmentPickerProps {
  images: PostImage[];
  photoUploads: PhotoUploads;
  onRemoveImage: (image: PostImage) => void;
}

export function AttachmentPicker({ images, photoUploads, onRemoveImage }: AttachmentPickerProps) {
  const { uploads, addPhotos, retryUpload, removeUpload } = photoUploads;
  const canWrite = useCanWrite();
  const attachedCount = images.length + uploads.length;
  const remainingCount = MAX_IMAGE_COUNT - attachedCount;
  const failedUpload = uploads.find((upload) => upload.error);

  async function addPickedPhotos(): Promise<void> {
    try {
      const photos = await pickPhotos(remainingCount);
      addPhotos(photos.slice(0, remainingCount));
      if (photos.length <= remainingCount) return;
      showToast({ tone: 'error', message: t('community.photos.limit', { max: MAX_IMAGE_COUNT }) });
    } catch {
      showToast({ tone: 'error', message: t('community.photos.pickFailed') });
    }
  }

  return (
    <View className="gap-1.5">
      <Text variant="label">
        {t('community.photos.title', { attachedCount, max: MAX_IMAGE_COUNT })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {images.map((image, index) => (
          <RemovableTile key={image.id} number={index + 1} onRemove={() => onRemoveImage(image)}>
            <Thumbnail imageId={image.id} />
          </RemovableTile>
        ))}
        {uploads.map((upload, index) => (
          <RemovableTile
            key={upload.id}
            number={images.length + index + 1}
            onRemove={() => removeUpload(upload)}
          >
            <UploadPreview upload={upload} />
          </RemovableTile>
        ))}
        {remainingCount > 0 && (
          <Touchable
            aria-label={t('community.photos.add')}
            disabled={!canWrite}
            onPress={addPickedPhotos}
            className={`${TILE_CLASSES} items-center justify-center border-[1.5px] border-dashed border-borderStrong`}
          >
            <Icon name="images-outline" size={26} color="positive" />
          </Touchable>
        )}
      </View>
      {failedUpload ? (
        <Banner
          tone="error"
          message={getErrorMessage(failedUpload.error)}
          action={{ label: t('common.retry'), onPress: () => retryUpload(failedUpload) }}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          {t('community.photos.hint')}
        </Text>
      )}
    </View>
  );
}

interface RemovableTileProps {
  number: number;
  onRemove: () => void;
  children: ReactNode;
}

function RemovableTile({ number, onRemove, children }: RemovableTileProps) {
  return (
    <View className={`${TILE_CLASSES} bg-surfaceMuted`}>
      {children}
      <Touchable
        aria-label={t('community.photos.remove', { number })}
        onPress={onRemove}
        className="absolute right-0 top-0 h-touch w-touch items-end p-1"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-tabBar">
          <Icon name="close" size={16} color="onTabBar" />
        </View>
      </Touchable>
    </View>
  );
}

function UploadPreview({ upload }: { upload: PhotoUpload }) {
  const percent = Math.round(upload.progress * 100);
  return (
    <>
      <Image source={upload.photo.uri} style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0 justify-end bg-scrim p-2">
        {upload.error ? (
          <View className="self-start rounded-full bg-surface">
            <Icon name="alert-circle" size={24} color="negative" />
          </View>
        ) : (
          <View
            accessible
            role="progressbar"
            aria-label={t('community.photos.uploading')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="h-1.5 overflow-hidden rounded-full bg-onTabBar"
          >
            <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
          </View>
        )}
      </View>
    </>
  );
}
