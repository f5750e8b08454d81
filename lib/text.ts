/** Mirrors the server's `normalize_text`, for searches that run on the phone. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'").replace(/\s/g, '');
}

/** Counts characters as the server's length limits do: code points, trimmed and composed. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC').trim()].length;
}

export function joinFacts(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
