import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { space } from '@/constants/theme';
import { useText } from '@/lib/hooks/useText';

interface Props {
  canRemove: boolean;
  onRemove(): void;
  children: ReactNode;
}

/** The fields of one element of a `useFieldArray`. */
export function ArrayItemCard({ canRemove, onRemove, children }: Props) {
  const t = useText();
  return (
    <Card>
      <Row gap="none" style={styles.row}>
        <Column grow>{children}</Column>
        {canRemove && (
          <View style={styles.removeButton}>
            <IconButton icon="delete" label={t('common.remove')} onPress={onRemove} />
          </View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  removeButton: { marginTop: -space.gap, marginRight: -space.card },
});
