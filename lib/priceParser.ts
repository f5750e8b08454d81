/** Reads prices as players type them: `500k`, `1.5m`, `1.000.000`, `500000z`, `1억 5000만`. */

export const MAX_PRICE = 999_999_999_999;

export type PriceError = 'format' | 'fraction' | 'notPositive' | 'tooLarge';

/** `price` is undefined for blank text and when there is an `error`. */
export interface ParsedPrice {
  price?: number;
  error?: PriceError;
}

const MAX_TEXT_LENGTH = 40;

// Amounts are integers in billionths of a zeny, so that `4.1m` has no floating-point error.
const FRACTION_DIGITS = 9;
const ONE = 1_000_000_000n;

// Largest first. Korean omits a coefficient of one: `만` is 10,000.
const UNITS = [
  { symbol: 'b', size: 1_000_000_000n, isKorean: false },
  { symbol: '억', size: 100_000_000n, isKorean: true },
  { symbol: 'm', size: 1_000_000n, isKorean: false },
  { symbol: 'kk', size: 1_000_000n, isKorean: false },
  { symbol: '만', size: 10_000n, isKorean: true },
  { symbol: 'k', size: 1_000n, isKorean: false },
  { symbol: '천', size: 1_000n, isKorean: true },
  { symbol: '백', size: 100n, isKorean: true },
  { symbol: '십', size: 10n, isKorean: true },
];

const GROUPED_NUMBER = /^[1-9]\d{0,2}([,. '])\d{3}(\1\d{3})*$/;
const DECIMAL_NUMBER = /^(\d*)(?:[.,](\d{1,9}))?$/;

function parseNumber(text: string, hasUnit: boolean): bigint | undefined {
  // Before a unit, a single point is a decimal point: `1.250m`.
  const isDecimal = hasUnit && /^\d+\.\d+$/.test(text);
  if (!isDecimal && GROUPED_NUMBER.test(text)) return BigInt(text.replace(/\D/g, '')) * ONE;
  const [, whole = '', fraction = ''] = DECIMAL_NUMBER.exec(text) ?? [];
  if (!whole && !fraction) return undefined;
  // `1,00` and `10.0000` are mistyped thousands groups, not 1 and 10.
  if (!hasUnit && /^0+$/.test(fraction)) return undefined;
  return BigInt(whole + fraction.padEnd(FRACTION_DIGITS, '0'));
}

/** Splits `text` at its largest unit: coefficient × unit + remainder. */
function parseAmount(text: string, hasUnit: boolean): bigint | undefined {
  const unit = UNITS.find(({ symbol }) => text.includes(symbol));
  if (!unit) return parseNumber(text, hasUnit);

  const [before = '', after = '', ...extra] = text.split(unit.symbol).map((part) => part.trim());
  const coefficient = !before && unit.isKorean ? ONE : parseAmount(before, true);
  const remainder = after ? parseAmount(after, false) : 0n;
  if (extra.length > 0 || coefficient === undefined || remainder === undefined) return undefined;
  // `1k5` could mean 1,005 or 1,500.
  if (remainder >= unit.size * ONE || (after && !unit.isKorean)) return undefined;
  return coefficient * unit.size + remainder;
}

export function parsePrice(input: string): ParsedPrice {
  if (input.length > MAX_TEXT_LENGTH) return { error: 'format' };
  const text = input.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (!text) return {};
  if (/^[-−]/.test(text)) return { error: 'notPositive' };

  const amount = parseAmount(text.replace(/ ?(z|zeny|제니)$/, ''), false);
  if (amount === undefined) return { error: 'format' };
  if (amount === 0n) return { error: 'notPositive' };
  if (amount % ONE !== 0n) return { error: 'fraction' };
  const price = Number(amount / ONE);
  return price > MAX_PRICE ? { error: 'tooLarge' } : { price };
}
