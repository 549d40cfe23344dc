import { Component, type PropsWithChildren } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { refetchUnmountedReads } from '@/lib/api/cache';
import { useText } from '@/lib/hooks/useText';
import { reportError } from '@/lib/services/crashReports';

function ErrorScreen({ onRetry }: { onRetry(): Promise<void> }) {
  const t = useText();
  return (
    <Screen title="Watchround">
      <EmptyState icon="error" title={t('common.loadFailed')} hint={t('home.screenErrorHint')}>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Confines a render error to its screen, so that navigation, SOS and the siren keep working. */
export class ScreenErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  private async retryRender(): Promise<void> {
    await refetchUnmountedReads();
    this.setState({ hasError: false });
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.retryRender()} />;
  }
}
