import type { ReadResult } from '@/lib/hooks/useRead';

/** Searches a list that the server returns whole. */
export function filterByName<Item extends { name: string }>(
  { data, error, refetch }: ReadResult<Item[]>,
  search: string,
): ReadResult<Item[]> {
  const term = search.toLowerCase();
  return { data: data?.filter(({ name }) => name.toLowerCase().includes(term)), error, refetch };
}
