import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { interceptBackButton } from '@/lib/backButton';
import { t } from '@/lib/i18n';
import { answerConfirmation, useConfirmationStore } from '@/stores/confirmation';

/** Draws `requestConfirmation`'s dialog. It is no `Modal`, so it can follow a closing sheet. */
export function ConfirmationHost() {
  const pending = useConfirmationStore((state) => state.pending);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!pending) return;
    AccessibilityInfo.announceForAccessibility(pending.title);
    return interceptBackButton(() => answerConfirmation(false));
  }, [pending]);

  if (!pending) return null;
  return (
    <View
      aria-modal
      className="absolute inset-0 items-center justify-center bg-scrim px-5"
      style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
    >
      <View
        role="alertdialog"
        aria-label={pending.title}
        className="w-full max-w-sm shrink gap-2 rounded-panel bg-surface p-5"
      >
        <Text role="heading" variant="title">
          {pending.title}
        </Text>
        {pending.message && (
          <ScrollView className="grow-0">
            <Text color="textMuted">{pending.message}</Text>
          </ScrollView>
        )}
        <Button
          label={pending.confirmLabel}
          variant={pending.isDestructive ? 'destructive' : 'primary'}
          onPress={() => answerConfirmation(true)}
          className="mt-2"
        />
        <Button
          label={pending.cancelLabel ?? t('common.cancel')}
          variant="muted"
          onPress={() => answerConfirmation(false)}
        />
      </View>
    </View>
  );
}
