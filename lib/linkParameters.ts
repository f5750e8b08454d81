/** The parameters of deep links, which are held to the values that screens and the API accept. */

import { MAX_REFINE } from '@/lib/market/searchFilters';
import { MAX_PRICE } from '@/lib/priceParser';

const MAX_ITEM_ID = 999_999_999;
const MAX_PERCENT = 99;

/** A path segment. A link with any other item id opens no screen. */
export const ITEM_ID_SEGMENT = ':itemId([1-9]\\d{0,8})';

/** Constrains the path parameter before it, as in `:postId${UUID_PATTERN}`. */
export const UUID_PATTERN = '([0-9a-fA-F]{8}-[0-9a-fA-F-]{27})';

/** The parser returns undefined, which omits the parameter, for any other text. */
function createIntegerParser(min: number, max: number): (text: string) => number | undefined {
  return (text) => {
    const value = Number(text);
    return /^\d+$/.test(text) && value >= min && value <= max ? value : undefined;
  };
}

export const parseItemIdParameter = createIntegerParser(1, MAX_ITEM_ID);
export const parsePercentParameter = createIntegerParser(1, MAX_PERCENT);
export const parsePriceParameter = createIntegerParser(1, MAX_PRICE);
export const parseRefineParameter = createIntegerParser(0, MAX_REFINE);

/** Keeps the last value of each query parameter. A repeated one would reach a screen as an array. */
export function removeRepeatedParameters(path: string): string {
  return path.replace(/\?(.*)/, (_match, query: string) => {
    const pairsByName = new Map(query.split('&').map((pair) => [pair.split('=')[0], pair]));
    return `?${[...pairsByName.values()].join('&')}`;
  });
}
