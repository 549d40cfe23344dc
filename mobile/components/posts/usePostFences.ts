import { postRoutes, type Post } from '@watchround/core/routes/posts';
import { useRead } from '@/lib/hooks/useRead';

/** The `fences` of a map about one post. Without street tiles, the fence is its only landmark. */
export const usePostFences = (postId: string | null): Post[] =>
  useRead(postRoutes.list, {}).data?.filter(({ id }) => id === postId) ?? [];
