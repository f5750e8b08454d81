import { Badge } from '@/components/ui/Badge';
import { t } from '@/lib/i18n';

export function HiddenBadge({ isUnderReview = false }: { isUnderReview?: boolean }) {
  return isUnderReview ? (
    <Badge tone="warning" icon="time-outline" label={t('community.state.underReview')} />
  ) : (
    <Badge tone="negative" icon="eye-off-outline" label={t('community.state.hidden')} />
  );
}
