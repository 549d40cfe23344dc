import { SECOND } from '@watchround/core/time';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { space, themed } from '@/constants/theme';
import { useText } from '@/lib/hooks/useText';
import { useFeedDown } from '@/lib/services/feed';
import { useOutboxItems } from '@/lib/services/outbox/queue';

/** True once `condition` has held for `delayMs`. */
function useSustained(condition: boolean, delayMs: number): boolean {
  const [isSustained, setIsSustained] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSustained(condition), condition ? delayMs : 0);
    return () => clearTimeout(timer);
  }, [condition, delayMs]);
  return condition && isSustained;
}

export function SyncBanner() {
  const t = useText();
  const styles = useStyles();
  const isOffline = useFeedDown();
  const pendingCount = useOutboxItems((items) => items.length);
  const refusedCount = useOutboxItems((items) => items.filter((item) => item.refusal).length);
  // An item that is sent at once must not shift the layout under the user's finger.
  const isBacklogged = useSustained(pendingCount > 0, SECOND);
  if (!isOffline && !isBacklogged) return null;
  return (
    <Touchable onPress={() => router.navigate('/sync')} style={styles.banner}>
      <Row wrap grow>
        {isOffline && <Pill icon="cloud-off" label={t('sync.offline')} />}
        {pendingCount > 0 && (
          <Pill tone="outline" icon="sync" label={t('sync.pending', { count: pendingCount })} />
        )}
        {refusedCount > 0 && (
          <Pill
            tone="danger"
            icon="error"
            label={t('sync.refusedCount', { count: refusedCount })}
          />
        )}
      </Row>
      <Icon name="chevron-right" size="action" />
    </Touchable>
  );
}

const useStyles = themed((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.page,
    paddingVertical: space.tight,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
    backgroundColor: colours.card,
  },
}));
