import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionList } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useLateErrorToast } from '@/hooks/useLateErrorToast';
import { useCreateReport } from '@/hooks/useReporting';
import { getErrorMessage } from '@/lib/api/errors';
import { REPORT_REASONS, type ContentTarget, type ReportReason } from '@/lib/community/types';
import { t } from '@/lib/i18n';

/** The content of a sheet: the reasons, and then the confirmation. */
export function ReportForm({ target, onDone }: { target: ContentTarget; onDone: () => void }) {
  const [reason, setReason] = useState<ReportReason>();
  const createReport = useCreateReport(target);
  const watchRequest = useLateErrorToast();
  const canWrite = useCanWrite();

  if (createReport.isSuccess) {
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('community.report.sentTitle')}
        message={t('community.report.sentMessage')}
        action={{ label: t('common.done'), onPress: onDone }}
      />
    );
  }
  return (
    <>
      <Text color="textMuted">{t('community.report.prompt')}</Text>
      <OptionList
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`community.report.reasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
      {createReport.error && <Banner tone="error" message={getErrorMessage(createReport.error)} />}
      <Button
        label={t('community.report.send')}
        disabled={!reason || !canWrite}
        isLoading={createReport.isPending}
        onPress={() => reason && watchRequest(createReport.mutateAsync(reason))}
      />
    </>
  );
}
