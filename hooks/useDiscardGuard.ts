import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { t } from '@/lib/i18n';
import { requestConfirmation } from '@/stores/confirmation';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before an edited form is left. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave = isLeavingAllowed.current || (await confirmDiscard());
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
