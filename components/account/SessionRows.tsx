import { ActivityIndicator, View } from 'react-native';

import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/useAccount';
import { useDeleteAccount, useSignOut } from '@/hooks/useAuthentication';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/lib/i18n';
import { formatDateTime } from '@/lib/time';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connection';
import { endSession, getSessionToken } from '@/stores/session';
import { showErrorToast, showToast } from '@/stores/toast';

/** "Sign out" and "Delete my data". */
export function SessionRows() {
  const { tokenStore } = useServices();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const bannedUntil = useAccount().data?.bannedUntil;
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const isBusy = signOut.isPending || deletion.isPending;

  async function offerLocalSignOut(): Promise<void> {
    if (!getSessionToken()) return;
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.failedTitle'),
      message: t('account.signOut.failedMessage'),
      confirmLabel: t('account.signOut.anyway'),
    });
    if (isConfirmed) await endSession(tokenStore, 'signedOut');
  }

  async function confirmDeletion(): Promise<void> {
    const paragraphs = [t('account.deletion.removed'), t('account.deletion.kept')];
    if (bannedUntil) {
      paragraphs.push(t('account.deletion.banRemains', { time: formatDateTime(bannedUntil) }));
    }
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Success unmounts these rows, which would drop the callbacks of `mutate`.
    await deletion
      .mutateAsync()
      .then(() => showToast({ message: t('account.deletion.done') }), showErrorToast);
  }

  function renderProgress(isPending: boolean) {
    return isPending ? <ActivityIndicator color={colors.textMuted} /> : <View />;
  }

  return (
    <ListGroup>
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut.label')}
        trailing={renderProgress(signOut.isPending)}
        disabled={isBusy}
        onPress={() => signOut.mutate(undefined, { onError: offerLocalSignOut })}
      />
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('account.deletion.label')}
        trailing={renderProgress(deletion.isPending)}
        disabled={isBusy || isOffline}
        onPress={confirmDeletion}
      />
    </ListGroup>
  );
}
