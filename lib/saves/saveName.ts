import { MAX_SAVE_NAME_LENGTH } from '@/lib/saves/saveKinds';
import { countCharacters } from '@/lib/text';

/** Applies the server's normalization, and turns control characters into spaces. */
export function normalizeSaveName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
    .trim();
}

export function findSaveNameError(name: string): 'empty' | 'tooLong' | null {
  if (name === '') return 'empty';
  return countCharacters(name) > MAX_SAVE_NAME_LENGTH ? 'tooLong' : null;
}

/** Appends `suffix`, and shortens `name` where the result would be too long. */
export function appendNameSuffix(name: string, suffix: string): string {
  const maxLength = MAX_SAVE_NAME_LENGTH - countCharacters(suffix) - 1;
  return `${[...name].slice(0, maxLength).join('').trimEnd()} ${suffix}`;
}
