import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';

/** Short fields or filters side by side, in equal widths. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Row style={styles.row}>
      {Children.map(children, (child) => (
        <Column grow>{child}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
