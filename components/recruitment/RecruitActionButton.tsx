import { Button } from '@/components/ui/Button';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useCloseRecruit, useWithdrawJoinRequest } from '@/hooks/useRecruits';
import { t } from '@/lib/i18n';
import type { Recruit, RecruitAction } from '@/lib/recruitment/recruit';
import { requestConfirmation } from '@/stores/confirmation';
import { showErrorToast } from '@/stores/toast';

interface RecruitActionButtonProps {
  recruit: Recruit;
  action: RecruitAction;
  onRequest: () => void;
}

export function RecruitActionButton({ recruit, action, onRequest }: RecruitActionButtonProps) {
  const canWrite = useCanWrite();
  const closing = useCloseRecruit();
  const withdrawal = useWithdrawJoinRequest();

  async function performAction(): Promise<void> {
    if (action === 'request') return onRequest();
    const isConfirmed = await requestConfirmation({
      title: t(`recruitment.confirmations.${action}.title`),
      message: t(`recruitment.confirmations.${action}.message`),
      confirmLabel: t(`recruitment.actions.${action}`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (recruit.myJoinRequest) await withdrawal.mutateAsync(recruit.myJoinRequest.id);
    else await closing.mutateAsync(recruit.id);
  }

  return (
    <Button
      label={t(`recruitment.actions.${action}`)}
      variant={action === 'request' ? 'primary' : 'outline'}
      onPress={() => performAction().catch(showErrorToast)}
      isLoading={closing.isPending || withdrawal.isPending}
      disabled={!canWrite}
      className="flex-1"
    />
  );
}
