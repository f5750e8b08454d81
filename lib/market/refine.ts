// Only at the start, since "STR+1" is a name.
const REFINE_PATTERN = /^\s*\+(\d{1,2})/;

/** Splits typed text such as "+7 Katana", also in full-width characters, after its refine. */
export function splitRefine(text: string): { refine: number | undefined; name: string } {
  const normalizedText = text.normalize('NFKC');
  const digits = REFINE_PATTERN.exec(normalizedText)?.[1];
  return {
    refine: digits === undefined ? undefined : Number(digits),
    name: normalizedText.replace(REFINE_PATTERN, ''),
  };
}
