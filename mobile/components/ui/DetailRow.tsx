import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With larger text, the label stands above the value.
const MAX_INLINE_FONT_SCALE = 1.3;

interface Props {
  label: string;
  value: string | number | null | undefined;
  onPress?(): void;
}

/** A label and its value. Renders nothing for an empty value. */
export function DetailRow({ label, value, onPress }: Props) {
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  if (value == null || value === '') return null;
  const row = (
    <Row wrap={isStacked} gap={isStacked ? 'none' : 'small'} style={styles.row}>
      <Text colour="muted" style={isStacked ? styles.stackedLabel : styles.label}>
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
  stackedLabel: { width: '100%' },
  link: { justifyContent: 'center' },
});
