import { setLocale } from '@/lib/i18n';
import { formatAge, formatTimeAgo } from '@/lib/time';

it('says "just now" when the phone is 3 minutes behind in another zone', () => {
  expect(formatAge('2027-01-10T12:00:00Z', '2027-01-10T20:57:00+09:00')).toBe('just now');
});

it('gives an age in whole minutes', () => {
  expect(formatAge('2027-01-10T11:58:00Z', '2027-01-10T12:00:30Z')).toBe('2 min');
});

it('words an age in Korean', () => {
  setLocale('ko');

  expect(formatTimeAgo('2027-01-10T09:00:00Z', '2027-01-10T12:00:00Z')).toBe('3시간 전');
});
