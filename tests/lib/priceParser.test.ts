import * as fc from 'fast-check';

import { formatNumber } from '@/lib/numberFormat';
import { MAX_PRICE, parsePrice } from '@/lib/priceParser';

it.each([
  ['500k', 500_000],
  ['1.5m', 1_500_000],
  ['4.1m', 4_100_000],
  ['1,5m', 1_500_000],
  ['1.250m', 1_250_000],
  ['1,500k', 1_500_000],
  ['2kk', 2_000_000],
  ['1b', 1_000_000_000],
  ['1,000,000', 1_000_000],
  ['1.000.000', 1_000_000],
  ['15 000 000 z', 15_000_000],
  [' 1M ', 1_000_000],
  ['500000z', 500_000],
  ['５０만', 500_000],
  ['100만', 1_000_000],
  ['1억 5000만', 150_000_000],
  ['1억5천만 제니', 150_000_000],
  ['천만', 10_000_000],
])('reads %s as %d', (text, price) => {
  expect(parsePrice(text)).toEqual({ price });
});

it.each([
  ['1.5', 'fraction'],
  ['0', 'notPositive'],
  ['-5', 'notPositive'],
  ['1e6', 'format'],
  ['1k5', 'format'],
  ['1,00', 'format'],
  ['1,000.000', 'format'],
  ['m', 'format'],
  ['9'.repeat(30), 'tooLarge'],
])('refuses %s as %s', (text, error) => {
  expect(parsePrice(text)).toEqual({ error });
});

it('reads blank text as no price', () => {
  expect(parsePrice('  ')).toEqual({});
});

it('reads back every price that the app prints', () => {
  const property = fc.property(fc.integer({ min: 1, max: MAX_PRICE }), (price) => {
    expect(parsePrice(formatNumber(price))).toEqual({ price });
  });
  fc.assert(property, { seed: 1 });
});

it('gives a valid price or a reason for any text', () => {
  const unit = fc.constantFrom(...'0159.,- kmbze만억천\u0000');
  const property = fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
    const { price, error } = parsePrice(text);
    expect(Boolean(error) || !text.trim() || (Number.isSafeInteger(price) && price! > 0)).toBe(
      true,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
