import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { t } from '@/lib/i18n';
import { answerConfirmation, requestConfirmation } from '@/stores/confirmation';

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
  const isAsking = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);
    if (isAsking.current) return;
    isAsking.current = true;
    const shouldLeave = await confirmDiscard();
    isAsking.current = false;
    if (shouldLeave) navigation.dispatch(data.action);
  });

  // A save that was under way can close the form while the question shows.
  useEffect(
    () => () => {
      if (isAsking.current) answerConfirmation(false);
    },
    [],
  );

  return () => {
    isLeavingAllowed.current = true;
  };
}
