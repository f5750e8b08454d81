import { extractCode, validateEmail, validateNickname } from '@/lib/account/validation';

it.each([
  '482913',
  '482 913',
  ' 482-913\n',
  '４８２９１３',
  '7482913',
  'Your code is 482913. It works for 10 minutes.',
  '10분 동안 유효한 코드: 482913',
])('extracts the code from %j', (text) => {
  expect(extractCode(text)).toBe('482913');
});

it.each([' Mirelle@Example.com ', 'ｍｉｒｅｌｌｅ＠example.com'])(
  'accepts the email %j',
  (email) => {
    expect(validateEmail(email)).toBeUndefined();
  },
);

it.each(['', 'mirelle', 'mirelle@', 'a b@example.com'])('rejects the email %j', (email) => {
  expect(validateEmail(email)).toMatch('Enter an email address');
});

it.each(['NFC', 'NFD'])('accepts a nickname of 16 syllables in %s', (form) => {
  expect(validateNickname('한'.repeat(16).normalize(form))).toBeUndefined();
});

it('gives the length of a nickname of 17 syllables', () => {
  expect(validateNickname('한'.repeat(17))).toBe('Use at most 16 characters. This has 17.');
});
