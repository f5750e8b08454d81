import type { Schemas } from '@/lib/api/client';

export type Board = Schemas['Board'];
export type Author = Schemas['Author'];
export type Post = Schemas['PostResponse'];
export type PostComment = Schemas['CommentResponse'];
export type PostImage = Schemas['ImageResponse'];
export type ReportReason = Schemas['ReportReason'];

/** A post, comment or recruit that can be reported and hidden. */
export interface ContentTarget {
  type: Schemas['TargetType'];
  id: string;
  author: Author | null;
  isHidden: boolean;
}

export const BOARDS: Board[] = ['free', 'tips', 'scam'];

export const REPORT_REASONS: ReportReason[] = ['spam', 'abuse', 'scam', 'inappropriate', 'other'];

export function createContentTarget(
  type: 'post' | 'comment',
  { id, author, state }: Post | PostComment,
): ContentTarget {
  return { type, id, author, isHidden: state === 'hidden' };
}
