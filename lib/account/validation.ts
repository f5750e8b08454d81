/** Checks of the sign-in and nickname forms. Each returns a message, or undefined if valid. */

import { t } from '@/lib/i18n';
import { countCharacters } from '@/lib/text';

export const CODE_LENGTH = 6;
const NICKNAME_LENGTH = { min: 2, max: 16 };

export function validateEmail(email: string): string | undefined {
  const isPlausible = /^[^\s@]+@[^\s@]+$/.test(email.normalize('NFKC').trim());
  return isPlausible ? undefined : t('account.signIn.invalidEmail');
}

export function validateNickname(nickname: string): string | undefined {
  const count = countCharacters(nickname);
  if (count < NICKNAME_LENGTH.min) return t('account.nickname.tooShort', NICKNAME_LENGTH);
  if (count > NICKNAME_LENGTH.max) {
    return t('account.nickname.tooLong', { ...NICKNAME_LENGTH, length: count });
  }
  return undefined;
}

/** Returns the code in pasted text, such as "123 456" or the whole mail, or else its digits. */
export function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  // The last six of a longer run: text that is pasted into a filled cell follows its digit.
  const codeText = /\d{6}(?!\d)/.exec(normalizedText)?.[0] ?? normalizedText;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
