// Pasted text can hold these: soft hyphen, zero-width space, directional marks and overrides, word
// joiner, byte order mark and the Hangul fillers.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\u3164\ufeff\uffa0]/g;

/** Mirrors the server's `normalize_text`, for searches that run on the phone. */
export function normalizeText(text: string): string {
  const foldedText = text.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC').toLowerCase();
  return foldedText.replace(/[‘’]/g, "'").replace(/\s/g, '');
}

/** Counts characters as the server's length limits do: code points, trimmed and composed. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC').trim()].length;
}

export function joinFacts(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
