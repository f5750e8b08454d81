import { normalizeText } from '@/lib/text';

describe('normalizeText', () => {
  it.each(['\u200b', '\u00ad', '\u3164', '\u202c'])('ignores the invisible %j', (character) => {
    expect(normalizeText(`Poring${character} Card`)).toBe('poringcard');
  });
});
