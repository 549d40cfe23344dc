import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import type { Page } from '@watchround/core/fields';
import type { Input, Output, Route } from '@watchround/core/route';
import { request } from '@/lib/api/client';

/** The part of a query result that `QueryView` and `List` need. */
export interface ReadResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
  hasNextPage?: boolean;
  fetchNextPage?(options: { cancelRefetch: boolean }): Promise<unknown>;
}

/** Reads a GET route and refetches when one of its topics changes. A null `input` disables it. */
export function useRead<R extends Route>(route: R, input: Input<R> | null): ReadResult<Output<R>> {
  return useQuery({
    queryKey: [route.path, input],
    queryFn: () => request(route, input as Input<R>),
    enabled: input !== null,
    subscribed: useIsFocused(),
    meta: { reads: route.reads },
  });
}

type PageItem<R extends Route> = Output<R> extends Page<infer Item> ? Item : never;

const flattenPages = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap((page) => page.items);

/** Like `useRead`, for a paged route. `data` holds the items of all pages loaded so far. */
export function usePages<R extends Route>(route: R, input: Input<R>): ReadResult<PageItem<R>[]> {
  return useInfiniteQuery({
    queryKey: [route.path, input, 'pages'],
    queryFn: ({ pageParam }) =>
      request(route, { ...input, cursor: pageParam }) as Promise<Page<PageItem<R>>>,
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: flattenPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    meta: { reads: route.reads },
  });
}
