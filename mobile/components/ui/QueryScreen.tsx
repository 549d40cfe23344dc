import type { ReactNode } from 'react';
import type { ReadResult } from '@/lib/hooks/useRead';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

interface Props<Data> {
  title: string;
  query: ReadResult<Data>;
  children(data: Data): ReactNode;
}

/** Like `QueryView`, for `children` that render their own `Screen`, such as an edit form. */
export function QueryScreen<Data>({ title, query, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
