import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/states';
import { radius, shadow, space, themed } from '@/constants/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectionProps {
  onPress?(): void;
  isSelected?: boolean;
}

interface Props extends SelectionProps {
  title: string;
  /** Joined with a middle dot; empty parts are omitted. */
  details?: (string | null | undefined | false)[];
  icon?: IconName;
  /** A pill, or a button if the card itself has no `onPress`. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function ListCard({
  title,
  details = [],
  icon,
  accessory,
  children,
  onPress,
  isSelected,
}: Props) {
  const styles = useStyles();
  const subtitle = details.filter(Boolean).join(' · ');
  const content = (
    <>
      <Row>
        {icon && <Icon name={icon} size="action" />}
        <Column gap="none" grow>
          <Row>
            <Text variant="button" grow>
              {title}
            </Text>
            {accessory && <View style={styles.accessory}>{accessory}</View>}
          </Row>
          {!!subtitle && <Caption>{subtitle}</Caption>}
        </Column>
      </Row>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, isSelected && styles.selected]}>
      {content}
    </Touchable>
  );
}

const useStyles = themed((colours) => ({
  card: {
    gap: space.small,
    padding: space.card,
    borderRadius: radius.card,
    borderLeftWidth: 4,
    borderLeftColor: colours.action,
    backgroundColor: colours.card,
    ...shadow,
  },
  selected: { boxShadow: `0 0 0 2px ${colours.action}` },
  accessory: { alignSelf: 'flex-start', maxWidth: '50%', marginBottom: 2 },
}));
