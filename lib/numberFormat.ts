import { getLocale, t, type Locale } from '@/lib/i18n';

const COMPACT_UNITS: Record<Locale, [size: number, suffix: string][]> = {
  en: [
    [1e9, 'b'],
    [1e6, 'm'],
    [1e3, 'k'],
  ],
  ko: [
    [1e8, '억'],
    [1e4, '만'],
  ],
};

const groupedFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return groupedFormat.format(value);
}

export function formatPrice(price: number): string {
  return t('common.price.zeny', { amount: formatNumber(price) });
}

/** Formats three significant digits, for chart axes and small tiles: "2.45m", "245만". */
export function formatCompactNumber(value: number): string {
  const rounded = Number(value.toPrecision(3));
  const [size, suffix] = COMPACT_UNITS[getLocale()].find(([size]) => rounded >= size) ?? [];
  return size ? `${formatNumber(rounded / size)}${suffix}` : formatNumber(value);
}

export function formatOptionalNumber(value: number | null | undefined): string {
  return value === null || value === undefined ? '—' : formatNumber(value);
}

export function formatSignedNumber(value: number): string {
  return value < 0 ? String(value) : `+${value}`;
}
