import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BannedNotice } from '@/components/community/BannedNotice';
import { ReportForm } from '@/components/community/ReportForm';
import { BanForm } from '@/components/moderation/BanForm';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineChip } from '@/components/ui/OfflineChip';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/hooks/useAccount';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useSetContentState } from '@/hooks/useModeration';
import { useBlockUser } from '@/hooks/useReporting';
import type { Author, ContentTarget } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connection';
import { useUserId } from '@/stores/session';
import { showOutcomeToast } from '@/stores/toast';

interface ContentOptionsSheetProps {
  target: ContentTarget;
  onClose: () => void;
  onBlocked?: () => void;
  /** The rows that the author gets in place of Report and Block. */
  children?: ReactNode;
}

/** Mount it outside the list row: a report can hide that row while the sheet is open. */
export function ContentOptionsSheet(props: ContentOptionsSheetProps) {
  const { target, onClose, onBlocked, children } = props;
  const [step, setStep] = useState<'options' | 'report' | 'ban'>('options');
  const isOwn = useUserId() === target.author?.id;
  const isModerator = useAccount().data?.isModerator;
  const canWrite = useCanWrite();
  const isOffline = useIsOffline();
  const blockUser = useBlockUser();
  const setContentState = useSetContentState(target);
  const otherAuthor = isOwn ? null : target.author;

  async function confirmBlock({ id, nickname }: Author): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t('community.block.title', { nickname }),
      message: t('community.block.message'),
      confirmLabel: t('community.block.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const message = t('community.block.done', { nickname });
    if (await showOutcomeToast(blockUser.mutateAsync(id), message)) onBlocked?.();
  }

  function toggleContentState(): void {
    onClose();
    const state = target.isHidden ? 'visible' : 'hidden';
    void showOutcomeToast(setContentState.mutateAsync(state), t(`moderation.done.${state}`));
  }

  function renderOptions(): ReactNode {
    return (
      <>
        <OfflineChip hint={t('community.offlineHint')} />
        <BannedNotice />
        <View>
          {isOwn && children}
          {!isOwn && !target.isHidden && (
            <ListRow
              icon="flag-outline"
              title={t('community.options.report')}
              isDestructive
              disabled={!canWrite}
              onPress={() => setStep('report')}
            />
          )}
          {otherAuthor && (
            <ListRow
              icon="person-remove-outline"
              title={t('community.options.block', { nickname: otherAuthor.nickname })}
              isDestructive
              disabled={isOffline}
              onPress={() => confirmBlock(otherAuthor)}
            />
          )}
          {isModerator && (
            <ListRow
              icon={target.isHidden ? 'eye-outline' : 'eye-off-outline'}
              title={t(target.isHidden ? 'moderation.restore' : 'moderation.hideForEveryone')}
              disabled={!canWrite}
              onPress={toggleContentState}
            />
          )}
          {isModerator && otherAuthor && (
            <ListRow
              icon="ban"
              title={t('moderation.ban.title', { nickname: otherAuthor.nickname })}
              disabled={!canWrite}
              onPress={() => setStep('ban')}
            />
          )}
        </View>
      </>
    );
  }

  const titles = {
    options: t(`community.options.title.${target.type}`),
    report: t(`community.report.title.${target.type}`),
    ban: t('moderation.ban.title', { nickname: otherAuthor?.nickname ?? '' }),
  };
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'options' && renderOptions()}
      {step === 'report' && <ReportForm target={target} onDone={onClose} />}
      {step === 'ban' && otherAuthor && <BanForm user={otherAuthor} onDone={onClose} />}
    </Sheet>
  );
}
