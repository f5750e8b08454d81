import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { AlertsSignInPrompt } from '@/components/alerts/AlertsSignInPrompt';
import { RuleForm } from '@/components/alerts/RuleForm';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAlertRules } from '@/hooks/useAlertRules';
import { createDraft, type RuleDraft } from '@/lib/alerts/ruleDraft';
import { flattenPages, getItemId } from '@/lib/api/paging';
import { t } from '@/lib/i18n';
import { useSelectedServer } from '@/stores/preferences';

export function AlertEditorScreen({ route, navigation }: ScreenProps<'AlertEditor'>) {
  const { ruleId, ...prefilledValues } = route.params ?? {};
  const server = useSelectedServer();
  const query = useAlertRules();
  const rule = flattenPages(query.data, getItemId).find(({ id }) => id === ruleId);

  // Set once, so the form keeps its input when an expired session empties the query cache.
  const [initialDraft, setInitialDraft] = useState<RuleDraft | null>(
    ruleId ? null : createDraft(prefilledValues, server),
  );
  if (!initialDraft && rule) setInitialDraft(createDraft(rule, server));

  function renderWithoutRule() {
    if (query.isFetching) return <Skeleton count={3} />;
    if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
    return (
      <EmptyState
        icon="notifications-off-outline"
        title={t('alerts.editor.notFoundTitle')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    );
  }

  if (initialDraft) return <RuleForm ruleId={ruleId} initialDraft={initialDraft} />;
  return (
    <Screen title={t('alerts.editor.editTitle')}>
      {query.isEnabled ? <ScrollBody>{renderWithoutRule()}</ScrollBody> : <AlertsSignInPrompt />}
    </Screen>
  );
}
