import 'dayjs/locale/ko';

import dayjs from 'dayjs';
import { I18n } from 'i18n-js';

import { en } from '@/constants/locales/en';
import { ko } from '@/constants/locales/ko';

const TRANSLATIONS = { en, ko: ko satisfies typeof en };

export type Locale = keyof typeof TRANSLATIONS;

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n(TRANSLATIONS);

// The default interpolation rescans inserted values, so a name that contains `%{count}` would
// be rewritten. One pass over the template keeps users' text as it is.
i18n.interpolate = (_i18n, template, values) =>
  template.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

export function t(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

export function getLocale(): Locale {
  return i18n.locale as Locale;
}

export function setLocale(locale: Locale): void {
  i18n.locale = locale;
  dayjs.locale(locale);
}

/** Returns the first supported language of the phone's `languageCodes`, or English. */
export function resolveLocale(languageCodes: (string | null)[]): Locale {
  return languageCodes.find((code): code is Locale => (code ?? '') in TRANSLATIONS) ?? 'en';
}

/** Returns the key of an API error code: the first `errors` section that lists it. */
export function findErrorKey(code: string): TranslationKey | undefined {
  const [areaName] =
    Object.entries(en).find(([, area]) => 'errors' in area && code in Object(area.errors)) ?? [];
  if (areaName) return `${areaName}.errors.${code}` as TranslationKey;
  return code in en.errors ? (`errors.${code}` as TranslationKey) : undefined;
}
