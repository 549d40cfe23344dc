import type { ReactNode } from 'react';
import type { IconName } from '@/constants/states';
import { radius, space, themed, touch } from '@/constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Caption, Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  /** Shown at the end of the row, such as an age. */
  detail?: string;
  isError?: boolean;
  children?: ReactNode;
}

export function StatusRow({ icon, text, detail, isError, children }: Props) {
  const styles = useStyles();
  const colour = isError ? 'danger' : 'text';
  return (
    <Row role={isError ? 'alert' : undefined} style={[styles.row, isError && styles.error]}>
      <Icon name={icon} colour={colour} />
      <Text colour={colour} grow style={styles.text}>
        {text}
      </Text>
      {!!detail && <Caption>{detail}</Caption>}
      {children}
    </Row>
  );
}

const useStyles = themed((colours) => ({
  row: {
    minHeight: touch.field,
    paddingHorizontal: space.card,
    borderRadius: radius.card,
    backgroundColor: colours.fill,
  },
  error: { backgroundColor: colours.dangerFill },
  text: { paddingVertical: space.small },
}));
