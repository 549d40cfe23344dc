import { postRoutes } from '@watchround/core/routes/posts';
import { useRead } from './useRead';

/** The initial value of a required post field: the company's only post, or else empty. */
export function useDefaultPostId(): string {
  const posts = useRead(postRoutes.list, {}).data;
  return posts?.length === 1 ? posts[0]!.id : '';
}
