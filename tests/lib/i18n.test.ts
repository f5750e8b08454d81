import { en } from '@/constants/locales/en';
import { ko } from '@/constants/locales/ko';
import { resolveLocale, t } from '@/lib/i18n';

function listKeysWithPlaceholders(node: object, prefix = ''): string[] {
  return Object.entries(node).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listKeysWithPlaceholders(value, `${prefix}${key}.`);
    // A singular form may spell out "one" in place of its count.
    const placeholders = key === 'one' ? [] : [...new Set(value.match(/%\{\w+\}/g))];
    return `${prefix}${key} ${placeholders.sort()}`;
  });
}

it('has the same keys and placeholders in both locales', () => {
  expect(listKeysWithPlaceholders(ko).sort()).toEqual(listKeysWithPlaceholders(en).sort());
});

it('keeps placeholder syntax in a value as text', () => {
  expect(t('common.increase', { label: '%{label} $& _#$#_' })).toBe('Increase %{label} $& _#$#_');
});

it("follows the first of the phone's languages that the app has", () => {
  expect(resolveLocale(['ja', 'ko', 'en'])).toBe('ko');
});
