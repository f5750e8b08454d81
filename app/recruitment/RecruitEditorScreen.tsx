import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { BannedNotice } from '@/components/community/BannedNotice';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { RecruitFields } from '@/components/recruitment/RecruitFields';
import { Button } from '@/components/ui/Button';
import { OfflineChip } from '@/components/ui/OfflineChip';
import { Text } from '@/components/ui/Text';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useCreateRecruit } from '@/hooks/useRecruits';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { t } from '@/lib/i18n';
import type { Recruit } from '@/lib/recruitment/recruit';
import {
  buildRecruitRequest,
  createRecruitForm,
  validateRecruitForm,
  type RecruitForm,
  type RecruitFormErrors,
} from '@/lib/recruitment/recruitForm';
import { createUuid } from '@/lib/uuid';
import { updatePreferences, useSelectedServer } from '@/stores/preferences';
import { showErrorToast, showToast } from '@/stores/toast';

export function RecruitEditorScreen({ navigation }: ScreenProps<'RecruitEditor'>) {
  const server = useSelectedServer();
  const canWrite = useCanWrite();
  const requireSignIn = useRequireSignIn();
  const creation = useCreateRecruit();
  // A retry after a lost reply then returns the first recruit and posts no second one.
  const [idempotencyKey] = useState(createUuid);
  const [initialForm] = useState(() => createRecruitForm(server));
  const [form, setForm] = useState(initialForm);
  const [errors, setErrors] = useState<RecruitFormErrors>({});
  const allowLeaving = useDiscardGuard(form !== initialForm);

  function changeForm(changes: Partial<RecruitForm>): void {
    setForm((current) => ({ ...current, ...changes }));
    setErrors(Object.fromEntries(Object.entries(errors).filter(([name]) => !(name in changes))));
  }

  function openRecruit(recruit: Recruit): void {
    // The list that Back returns to holds only the selected server's recruits.
    if (recruit.server !== server) {
      updatePreferences({ server: recruit.server });
      showToast({ message: t('recruitment.form.serverSwitched', { server: recruit.server }) });
    }
    allowLeaving();
    navigation.replace('RecruitDetail', { recruitId: recruit.id });
  }

  function postRecruit(): void {
    creation.mutate(
      { ...buildRecruitRequest(form), idempotencyKey },
      { onSuccess: openRecruit, onError: showErrorToast },
    );
  }

  function submitForm(): void {
    const nextErrors = validateRecruitForm(form, Date.now());
    setErrors(nextErrors);
    if (Object.keys(nextErrors).length === 0) requireSignIn(postRecruit);
    // The field may be scrolled out of view.
    else showToast({ message: t('recruitment.form.hasErrors'), tone: 'error' });
  }

  return (
    <Screen
      title={t('recruitment.create')}
      footer={
        <Button
          label={t('recruitment.form.post')}
          onPress={submitForm}
          isLoading={creation.isPending}
          disabled={!canWrite}
          className="flex-1"
        />
      }
    >
      <ScrollBody>
        <OfflineChip hint={t('recruitment.form.offlineHint')} />
        <BannedNotice />
        <RecruitFields form={form} errors={errors} onChange={changeForm} />
        <Text variant="caption" color="textMuted" className="text-center">
          {t('recruitment.form.lifetime')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
