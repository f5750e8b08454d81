import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { AlertTile } from '@/components/alerts/AlertTile';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { useToggleAlertRule } from '@/hooks/useAlertRules';
import { formatRuleConditions, formatRuleStatus } from '@/lib/alerts/labels';
import type { AlertRule } from '@/lib/alerts/types';
import { t } from '@/lib/i18n';
import { useIsOffline } from '@/stores/connection';
import { showErrorToast } from '@/stores/toast';

export const RuleRow = memo(function RuleRow({ rule, now }: { rule: AlertRule; now: number }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const toggle = useToggleAlertRule(rule.id);
  const enabled = toggle.isPending ? toggle.variables : rule.enabled;
  const color = enabled ? 'text' : 'textMuted';

  return (
    <View className="flex-row items-center gap-2 rounded-card bg-surface pr-3">
      <Touchable
        onPress={() => navigation.navigate('AlertEditor', { ruleId: rule.id })}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3"
      >
        <View className={enabled ? 'opacity-100' : 'opacity-50'}>
          <AlertTile kind={rule.type} icon={rule.icon} category={rule.category} />
        </View>
        <View className="flex-1">
          <Text variant="heading" color={color} numberOfLines={2}>
            {rule.keyword}
          </Text>
          <Text variant="caption" color={color}>
            {formatRuleConditions(rule)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatRuleStatus({ ...rule, enabled }, now)}
          </Text>
        </View>
      </Touchable>
      <Toggle
        label={t('alerts.rules.toggle', { keyword: rule.keyword })}
        value={enabled}
        disabled={isOffline}
        onChange={(value) => toggle.mutate(value, { onError: showErrorToast })}
      />
    </View>
  );
});
