import type { ReactNode } from 'react';
import { radius, shadow, space, themed } from '@/constants/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TitleProps {
  title: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
}

export function SectionTitle({ title, accessory }: TitleProps) {
  return (
    <Row>
      <Text variant="heading" role="heading" grow>
        {title}
      </Text>
      {accessory}
    </Row>
  );
}

export function Card({
  title,
  accessory,
  children,
}: Partial<TitleProps> & { children?: ReactNode }) {
  return (
    <Column style={useStyles().card}>
      {!!title && <SectionTitle title={title} accessory={accessory} />}
      {children}
    </Column>
  );
}

const useStyles = themed((colours) => ({
  card: {
    padding: space.card,
    borderRadius: radius.panel,
    backgroundColor: colours.card,
    ...shadow,
  },
}));
