import { ActivityIndicator, View } from 'react-native';

import { formatBanEnd } from '@/components/community/BannedNotice';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useDeleteAccount, useSignOut } from '@/hooks/useAuthentication';
import { useBanEnd } from '@/hooks/useCanWrite';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/lib/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connection';
import { endSession } from '@/stores/session';
import { showOutcomeToast } from '@/stores/toast';

/** "Sign out" and "Delete my data". */
export function SessionRows() {
  const { tokenStore } = useServices();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const bannedUntil = useBanEnd();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const isBusy = signOut.isPending || deletion.isPending;

  async function offerLocalSignOut(): Promise<void> {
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
      paragraphs.push(t('account.deletion.banRemains', { time: formatBanEnd(bannedUntil) }));
    }
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await showOutcomeToast(deletion.mutateAsync(), t('account.deletion.done'));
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
