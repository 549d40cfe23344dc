import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string | number | null | undefined;
  onPress?(): void;
}

/** A label and its value. Renders nothing for an empty value. */
export function DetailRow({ label, value, onPress }: Props) {
  if (value == null || value === '') return null;
  const row = (
    <Row style={styles.row}>
      <Text colour="muted" style={styles.label}>
        {label}
      </Text>
      <Text grow selectable={!onPress} variant={onPress ? 'strong' : 'body'}>
        {value}
      </Text>
      {onPress && <Icon name="chevron-right" size="action" />}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.link}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { width: '36%', maxWidth: 180, flexShrink: 0 },
  link: { justifyContent: 'center' },
});
