import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/constants/theme';
import { RequestFailure } from '@/lib/api/failure';
import type { ReadResult } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { StatusRow } from './StatusRow';

export function LoadingIndicator() {
  const t = useText();
  return (
    <Column padded centered>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={usePalette().text} />
    </Column>
  );
}

/** Shown above cached data whose refetch has failed. */
export function StaleDataRow({ query }: { query: ReadResult<unknown> }) {
  const t = useText();
  if (!query.error || query.data === undefined) return null;
  return (
    <StatusRow icon="cloud-off" text={t('common.showingSaved')}>
      <IconButton icon="refresh" label={t('common.retry')} onPress={() => query.refetch()} />
    </StatusRow>
  );
}

/** Renders the loading, failed and stale states of `query`, and `children` once it has data. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: ReadResult<Data>;
  children(data: Data): ReactNode;
}) {
  const t = useText();
  const { data, error } = query;
  // A 4xx means that access has ended, so cached data must not be shown.
  const isRefused = error instanceof RequestFailure && error.isRefusal;
  if (data !== undefined && !isRefused)
    return (
      <>
        <StaleDataRow query={query} />
        {children(data)}
      </>
    );
  if (!error) return <LoadingIndicator />;
  return (
    <EmptyState
      icon={isRefused ? 'block' : 'cloud-off'}
      title={t('common.loadFailed')}
      hint={error.message}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}
