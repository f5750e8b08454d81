import { createDraft, parseDraft, selectItem } from '@/lib/alerts/ruleDraft';

const DRAFT = createDraft({ keyword: 'Katana', itemId: 1117, maxPrice: 1500, minRefine: 7 }, 'RoZ');

it('returns the conditions that a draft was created from', () => {
  expect(parseDraft(DRAFT)).toEqual({
    type: 'listing',
    keyword: 'Katana',
    server: 'RoZ',
    itemId: 1117,
    maxPrice: 1500,
    minRefine: 7,
    minDiscountPercent: null,
  });
});

it('leaves out the conditions that the type lacks, valid or not', () => {
  const conditions = parseDraft({ ...DRAFT, type: 'party', maxPriceText: '1.5' });

  expect(conditions).toMatchObject({ itemId: null, maxPrice: null, minRefine: null });
});

it.each([{ keyword: ' a ' }, { keyword: '가'.repeat(41) }, { maxPriceText: '1.5' }])(
  'refuses %j',
  (changes) => {
    expect(parseDraft({ ...DRAFT, ...changes })).toBeNull();
  },
);

it('shortens a prefilled name to a valid keyword', () => {
  expect(createDraft({ keyword: '가'.repeat(60) }, 'RO').keyword).toBe('가'.repeat(40));
});

it.each(['+7 kat', '＋７ ｋａｔ'])(
  'keeps the refine of %j when a suggestion is chosen',
  (keyword) => {
    const changes = selectItem({ ...DRAFT, keyword }, { itemId: 1116, name: 'Katana' });

    expect(changes).toEqual({ keyword: '+7 Katana', itemId: 1116, isExactItem: true });
  },
);
