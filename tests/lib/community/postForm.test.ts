import { buildPostContent, validatePostForm, type PostForm } from '@/lib/community/postForm';

const FORM: PostForm = {
  board: 'free',
  title: 'Hello',
  body: '',
  server: 'RO',
  suspectName: '',
  images: [],
};

it('accepts 80 decomposed Korean syllables as a title', () => {
  const title = '한'.repeat(80).normalize('NFD');

  expect(validatePostForm({ ...FORM, title }).title).toBeUndefined();
});

it('says by how much a title is too long', () => {
  expect(validatePostForm({ ...FORM, title: '😀'.repeat(81) }).title).toBe(
    'Use at most 80 characters. You have 81.',
  );
});

it('does not count surrounding spaces', () => {
  expect(validatePostForm({ ...FORM, title: ' a ' }).title).toBe('Use at least 2 characters.');
});

it('requires a character name on the scam board only', () => {
  expect(validatePostForm(FORM).suspectName).toBeUndefined();
  expect(validatePostForm({ ...FORM, board: 'scam' }).suspectName).toBe('Fill this in.');
});

it('sends no suspect after the board changes from the scam board', () => {
  expect(buildPostContent({ ...FORM, suspectName: 'LilOrc' })).not.toHaveProperty('suspectName');
});
