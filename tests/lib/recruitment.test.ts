import { getRecruitAction } from '@/lib/recruitment/recruit';
import {
  buildRecruitRequest,
  createRecruitForm,
  validateRecruitForm,
} from '@/lib/recruitment/recruitForm';
import { formatStartTime, listStartDays, listStartTimes } from '@/lib/recruitment/startTime';
import { buildJoinRequest, buildRecruit } from '@/tests/support/recruits';

function getLocalTime(day: number, hour: number, minute = 0) {
  return new Date(2026, 0, day, hour, minute).getTime();
}

describe('getRecruitAction', () => {
  it.each([
    ['an open recruit', {}, 'request'],
    ['a full recruit', { state: 'full' }, undefined],
    ['a closed recruit', { state: 'closed' }, undefined],
    ['a cached recruit past its closing time', { closesAt: '2020-01-01T00:00:00Z' }, undefined],
    ['an own full recruit', { state: 'full', author: { id: 'viewer', nickname: 'Me' } }, 'close'],
    ['a pending request', { myJoinRequest: buildJoinRequest() }, 'withdraw'],
    ['an accepted request', { myJoinRequest: buildJoinRequest({ state: 'accepted' }) }, 'leave'],
    ['a declined request', { myJoinRequest: buildJoinRequest({ state: 'declined' }) }, 'request'],
  ] as const)('selects the action for %s', (_name, overrides, expectedAction) => {
    expect(getRecruitAction(buildRecruit(overrides), 'viewer', Date.now())).toBe(expectedAction);
  });
});

describe('the recruit form', () => {
  const form = { ...createRecruitForm('RO'), title: 'Sphinx runs', contactName: 'Kestrel' };

  it.each([
    ['title', ' a '],
    ['contactName', '한'.repeat(24)],
    ['minLevel', ''],
    ['minLevel', '1e1'],
    ['maxLevel', '301'],
    ['startsAt', getLocalTime(1, 9)],
  ])('rejects %s %j', (name, value) => {
    const errors = validateRecruitForm({ ...form, [name]: value }, getLocalTime(1, 10));

    expect(Object.keys(errors)).toEqual([name]);
  });

  it('rejects levels in reverse order', () => {
    const errors = validateRecruitForm({ ...form, minLevel: '90', maxLevel: '75' }, 0);

    expect(errors).toEqual({ maxLevel: 'Enter 90 or higher.' });
  });

  it('reads a level in full-width digits', () => {
    expect(buildRecruitRequest({ ...form, minLevel: ' ７５' }).minLevel).toBe(75);
  });
});

describe('start times', () => {
  it('offers only the remaining half hours of today', () => {
    const times = listStartTimes(getLocalTime(1, 23), getLocalTime(1, 22, 40));

    expect(times).toEqual([getLocalTime(1, 23), getLocalTime(1, 23, 30)]);
  });

  it('keeps the clock time on other days, but never offers the past', () => {
    const days = listStartDays(getLocalTime(2, 9), getLocalTime(1, 20, 10));

    expect(days.slice(0, 2)).toEqual([getLocalTime(1, 20, 30), getLocalTime(2, 9)]);
  });

  it('stays within seven days just before midnight', () => {
    const now = getLocalTime(1, 23, 45);

    expect(listStartDays(getLocalTime(2, 23, 30), now).at(-1)).toBe(getLocalTime(8, 23, 30));
  });

  it.each([
    [1, 'Today 21:00'],
    [2, 'Tomorrow 21:00'],
    [3, 'Sat 3 Jan 21:00'],
  ])('formats day %i', (day, expectedText) => {
    expect(formatStartTime(getLocalTime(day, 21), getLocalTime(1, 10))).toBe(expectedText);
  });
});
