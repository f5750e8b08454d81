import { useCallback } from 'react';

import { PushPermissionBanner } from '@/components/alerts/PushPermissionBanner';
import { RuleRow } from '@/components/alerts/RuleRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useAlertRules } from '@/hooks/useAlertRules';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { MAX_ENABLED_RULES, type AlertRule } from '@/lib/alerts/types';
import { flattenPages, getItemId } from '@/lib/api/paging';
import { t } from '@/lib/i18n';

export function RuleList({ onAdd }: { onAdd: () => void }) {
  const query = useAlertRules();
  const now = useCurrentTime();
  const renderRow = useCallback((rule: AlertRule) => <RuleRow rule={rule} now={now} />, [now]);
  const rules = flattenPages(query.data, getItemId);
  const count = rules.filter((rule) => rule.enabled).length;

  return (
    <PagedList
      query={query}
      getKey={getItemId}
      renderRow={renderRow}
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
      header={
        <>
          <PushPermissionBanner isListEmpty={rules.length === 0} />
          {rules.length > 0 && (
            <Text role="heading" variant="subheading" className="pl-0.5">
              {t('alerts.rules.enabledCount', { count, max: MAX_ENABLED_RULES })}
            </Text>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="notifications-outline"
          title={t('alerts.rules.emptyTitle')}
          message={t('alerts.rules.emptyMessage')}
          action={{ label: t('alerts.rules.emptyAction'), onPress: onAdd }}
        />
      }
    />
  );
}
