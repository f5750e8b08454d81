import { t } from '@/lib/i18n';
import { SaveLimitError } from '@/lib/saves/localSaves';
import { MAX_SAVES_PER_KIND } from '@/lib/saves/saveKinds';

/** Returns what to tell the user when a write to the device's saves failed. */
export function getSaveErrorMessage(error: unknown): string {
  return error instanceof SaveLimitError
    ? t('saves.limitReached', { limit: MAX_SAVES_PER_KIND })
    : t('saves.writeFailed');
}
