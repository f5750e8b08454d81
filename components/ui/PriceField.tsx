import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { t } from '@/lib/i18n';
import { formatPrice } from '@/lib/numberFormat';
import { parsePrice } from '@/lib/priceParser';

const ERROR_DELAY_MS = 700;

/** Echoes the parsed price, or why there is none. The form reads `value` with `parsePrice`. */
export function PriceField({ value, error, hint, ...props }: TextFieldProps & { value: string }) {
  const parsed = parsePrice(value);
  // "1.5" is on its way to "1.5m", so an error waits for a pause in typing.
  const isSettled = useDebouncedValue(value, ERROR_DELAY_MS) === value;
  return (
    <TextField
      value={value}
      placeholder={t('common.price.placeholder')}
      autoCapitalize="none"
      autoCorrect={false}
      hint={parsed.price ? `= ${formatPrice(parsed.price)}` : hint}
      error={parsed.error && isSettled ? t(`common.price.errors.${parsed.error}`) : error}
      {...props}
    />
  );
}
