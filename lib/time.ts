import dayjs, { type ConfigType } from 'dayjs';

import { t } from '@/lib/i18n';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** Formats `seconds` in its largest whole unit: "2 min", "3 days". */
export function formatDuration(seconds: number): string {
  if (seconds < MINUTE) return t('common.time.seconds', { count: Math.floor(seconds) });
  if (seconds < HOUR) return t('common.time.minutes', { count: Math.floor(seconds / MINUTE) });
  if (seconds < DAY) return t('common.time.hours', { count: Math.floor(seconds / HOUR) });
  return t('common.time.days', { count: Math.floor(seconds / DAY) });
}

/** Formats the age of `time`: "2 min". A time ahead of the phone's clock is "just now". */
export function formatAge(time: ConfigType, now: ConfigType): string {
  const seconds = dayjs(now).diff(time, 'second');
  return seconds < MINUTE ? t('common.time.justNow') : formatDuration(seconds);
}

/** As `formatAge`, in a sentence: "2 min ago". */
export function formatTimeAgo(time: ConfigType, now: ConfigType): string {
  const age = formatAge(time, now);
  return dayjs(now).diff(time, 'second') < MINUTE ? age : t('common.time.ago', { duration: age });
}

export function formatDate(time: ConfigType): string {
  return dayjs(time).format(t('common.time.dateFormat'));
}

export function formatDateTime(time: ConfigType): string {
  return dayjs(time).format(t('common.time.dateTimeFormat'));
}
