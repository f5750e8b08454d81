import { Banner } from '@/components/ui/Banner';
import { useToggleAlertRule } from '@/hooks/useAlertRules';
import type { AlertRule } from '@/lib/alerts/types';
import { t } from '@/lib/i18n';
import { showErrorToast } from '@/stores/toast';

interface DuplicateRuleBannerProps {
  existingRule: AlertRule;
  onEnabled: () => void;
}

/** Says why a rule was not saved, and offers to enable the existing one if it is off. */
export function DuplicateRuleBanner({ existingRule, onEnabled }: DuplicateRuleBannerProps) {
  const toggle = useToggleAlertRule(existingRule.id);
  if (existingRule.enabled) return <Banner tone="error" message={t('alerts.editor.duplicate')} />;
  return (
    <Banner
      tone="error"
      message={t('alerts.editor.duplicateDisabled')}
      action={{
        label: t('alerts.editor.enableDuplicate'),
        onPress: () => toggle.mutate(true, { onSuccess: onEnabled, onError: showErrorToast }),
      }}
    />
  );
}
