import type { Schemas } from '@/lib/api/client';
import type { Board, Post, PostImage } from '@/lib/community/types';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import { countCharacters } from '@/lib/text';

export const MAX_IMAGE_COUNT = 5;

/** The server's limits, in characters. */
const TEXT_LIMITS = {
  title: { min: 2, max: 80 },
  body: { min: 0, max: 5000 },
  suspectName: { min: 1, max: 23 },
  comment: { min: 1, max: 1000 },
  query: { min: 0, max: 80 },
};

export interface PostForm {
  board: Board;
  title: string;
  body: string;
  server: GameServer;
  suspectName: string;
  images: PostImage[];
}

export type PostFormErrors = Partial<Record<'title' | 'body' | 'suspectName', string>>;

/** Returns the message for `text` that is outside the limits of `field`. */
export function validateLength(field: keyof typeof TEXT_LIMITS, text: string): string | undefined {
  const { min, max } = TEXT_LIMITS[field];
  const characterCount = countCharacters(text);
  if (characterCount > max) return t('community.validation.tooLong', { max, characterCount });
  if (characterCount >= min) return undefined;
  return min > 1 ? t('community.validation.tooShort', { min }) : t('community.validation.required');
}

export function validatePostForm(form: PostForm): PostFormErrors {
  return {
    title: validateLength('title', form.title),
    body: validateLength('body', form.body),
    suspectName:
      form.board === 'scam' ? validateLength('suspectName', form.suspectName) : undefined,
  };
}

export function isPostFormBlank(form: PostForm): boolean {
  return form.images.length === 0 && `${form.title}${form.body}`.trim() === '';
}

export function createFormFromPost(post: Post, defaultServer: GameServer): PostForm {
  const { board, title, body, images, server, suspectName } = post;
  return {
    board,
    title,
    body,
    images,
    server: server ?? defaultServer,
    suspectName: suspectName ?? '',
  };
}

export function buildPostContent(form: PostForm): Schemas['PostContent'] {
  const { board, title, body, images, server, suspectName } = form;
  return {
    title,
    body,
    imageIds: images.map((image) => image.id),
    ...(board === 'scam' && { server, suspectName }),
  };
}
