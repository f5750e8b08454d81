/** Start times are chosen on the half hour in the phone's time zone, as epoch milliseconds. */

import dayjs, { type ConfigType } from 'dayjs';

import { t } from '@/lib/i18n';

const STEP_MINUTES = 30;
const DAY_COUNT = 7;

export function getEarliestStartTime(now: number): number {
  const minutes = (Math.floor(dayjs(now).minute() / STEP_MINUTES) + 1) * STEP_MINUTES;
  return dayjs(now).startOf('hour').add(minutes, 'minute').valueOf();
}

/** Returns one time for each selectable day: the clock time of `startTime`, unless it is past. */
export function listStartDays(startTime: number, now: number): number[] {
  const earliestTime = getEarliestStartTime(now);
  const clockTime = dayjs(startTime);
  const firstDay = dayjs(earliestTime).hour(clockTime.hour()).minute(clockTime.minute());
  return Array.from({ length: DAY_COUNT }, (_, index) => firstDay.add(index, 'day').valueOf()).map(
    (time) => Math.max(time, earliestTime),
  );
}

/** Returns the remaining times on the day of `startTime`. */
export function listStartTimes(startTime: number, now: number): number[] {
  const day = dayjs(startTime);
  const times = [];
  let time = Math.max(day.startOf('day').valueOf(), getEarliestStartTime(now));
  for (; day.isSame(time, 'day'); time += STEP_MINUTES * 60_000) times.push(time);
  return times;
}

export function formatStartDay(time: ConfigType, now: number): string {
  const day = dayjs(time);
  if (day.isSame(now, 'day')) return t('recruitment.start.today');
  if (day.isSame(dayjs(now).add(1, 'day'), 'day')) return t('recruitment.start.tomorrow');
  return day.format(t('recruitment.start.dayFormat'));
}

export function formatClockTime(time: ConfigType): string {
  return dayjs(time).format(t('recruitment.start.timeFormat'));
}

export function formatStartTime(time: ConfigType, now: number): string {
  return `${formatStartDay(time, now)} ${formatClockTime(time)}`;
}
