import { Card } from '@/components/ui/Card';
import { PriceField } from '@/components/ui/PriceField';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import type { RuleDraft } from '@/lib/alerts/ruleDraft';
import { t } from '@/lib/i18n';
import { MAX_REFINE } from '@/lib/market/searchFilters';

const MAX_DISCOUNT_PERCENT = 90;
const DISCOUNT_STEP = 5;

interface ListingConditionsCardProps {
  draft: RuleDraft;
  priceError?: string;
  onChange: (changes: Partial<RuleDraft>) => void;
}

export function ListingConditionsCard({ draft, priceError, onChange }: ListingConditionsCardProps) {
  return (
    <Card>
      <PriceField
        label={t('alerts.editor.maxPrice')}
        hint={t('alerts.editor.maxPriceHint')}
        value={draft.maxPriceText}
        error={priceError}
        returnKeyType="done"
        onChangeText={(maxPriceText) => onChange({ maxPriceText })}
      />
      <Stepper
        label={t('alerts.editor.minRefine')}
        value={draft.minRefine}
        min={0}
        max={MAX_REFINE}
        formatValue={(refine) => (refine ? `+${refine}` : t('alerts.editor.any'))}
        onChange={(minRefine) => onChange({ minRefine })}
      />
      <Stepper
        label={t('alerts.editor.minDiscount')}
        value={draft.minDiscountPercent}
        min={0}
        max={MAX_DISCOUNT_PERCENT}
        step={DISCOUNT_STEP}
        formatValue={(percent) => (percent ? `${percent}%` : t('alerts.editor.any'))}
        onChange={(minDiscountPercent) => onChange({ minDiscountPercent })}
      />
      {draft.minDiscountPercent > 0 && (
        <Text variant="caption" color="textMuted">
          {t('alerts.editor.minDiscountHint')}
        </Text>
      )}
    </Card>
  );
}
