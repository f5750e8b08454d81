import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';

/** A change in price as a buyer sees it: a fall is good. `label` words the size of the change. */
export function PriceChange({
  percent,
  label = `${Math.abs(percent)}%`,
}: {
  percent: number;
  label?: string;
}) {
  if (percent === 0) {
    return (
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    );
  }
  const isRise = percent > 0;
  return (
    <Text
      variant="caption"
      color={isRise ? 'negative' : 'positive'}
      aria-label={t(isRise ? 'prices.rise' : 'prices.fall', { change: label })}
    >
      {isRise ? '▲' : '▼'} {label}
    </Text>
  );
}
