import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/states';
import { space, themed } from '@/constants/theme';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  onPress(): void;
  /** A button. */
  children?: ReactNode;
}

/** The red bar across the top of a screen. */
export function AlertBar({ icon, title, detail, onPress, children }: Props) {
  const styles = useStyles();
  return (
    <Row wrap role="alert" style={styles.bar}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Icon name={icon} size="statistic" colour="onAction" />
        <Column gap="none" grow>
          <Text variant="button" colour="onAction">
            {title}
          </Text>
          {!!detail && (
            <Text variant="detail" colour="onAction">
              {detail}
            </Text>
          )}
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const useStyles = themed((colours) => ({
  bar: {
    paddingHorizontal: space.page,
    paddingVertical: space.small,
    backgroundColor: colours.danger,
  },
  summary: {
    flexGrow: 20,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
  },
}));
