import { useState } from 'react';

import { usePhotoUploads, type PhotoUploads } from '@/hooks/usePhotoUploads';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { validatePostForm, type PostForm, type PostFormErrors } from '@/lib/community/postForm';
import type { PostImage } from '@/lib/community/types';
import { t } from '@/lib/i18n';

export interface PostEditor {
  form: PostForm;
  /** Empty until the first attempt to send. */
  fieldErrors: PostFormErrors;
  errorMessage: string | undefined;
  photoUploads: PhotoUploads;
  changeFields(changes: Partial<PostForm>): void;
  removeImage(image: PostImage): void;
  /** Shows what prevents sending, and returns true when nothing does. */
  validateForm(): boolean;
  showSendError(error: unknown): void;
}

type UpdateForm = (getChanges: (form: PostForm) => Partial<PostForm>) => void;

/** The behavior that Compose and Edit share. The caller stores `form`. */
export function usePostEditor(form: PostForm, updateForm: UpdateForm): PostEditor {
  const [hasAttemptedSend, setHasAttemptedSend] = useState(false);
  const [sendErrorMessage, setSendErrorMessage] = useState<string>();
  const photoUploads = usePhotoUploads((image) =>
    updateForm(({ images }) => ({ images: [...images, image] })),
  );
  const fieldErrors = validatePostForm(form);

  function findFormProblem(): string | undefined {
    if (Object.values(fieldErrors).some(Boolean)) return t('community.validation.checkFields');
    const hasFailedUpload = photoUploads.uploads.some((upload) => upload.error);
    return hasFailedUpload ? t('community.photos.failed') : undefined;
  }

  return {
    form,
    photoUploads,
    fieldErrors: hasAttemptedSend ? fieldErrors : {},
    errorMessage: (hasAttemptedSend && findFormProblem()) || sendErrorMessage,
    changeFields: (changes) => updateForm(() => changes),
    removeImage: ({ id }) =>
      updateForm(({ images }) => ({ images: images.filter((image) => image.id !== id) })),
    validateForm() {
      setHasAttemptedSend(true);
      setSendErrorMessage(undefined);
      return findFormProblem() === undefined;
    },
    showSendError(error) {
      setSendErrorMessage(getErrorMessage(error));
      if (!hasErrorCode(error, 'image_unavailable')) return;
      updateForm(({ images }) => ({
        images: images.filter((_, index) => !(`imageIds.${index}` in error.fields)),
      }));
    },
  };
}
