import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/states';
import { space, themed, type Colour } from '@/constants/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Caption, Text } from './Text';

export interface TimelineStep {
  id: string;
  title: string;
  detail?: string;
  icon?: IconName;
  colour?: Colour;
  isCurrent?: boolean;
  content?: ReactNode;
}

/** Steps joined by a vertical line, with the current step in bold. */
export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const styles = useStyles();
  if (steps.length === 0) return null;
  return (
    <View role="list">
      {steps.map((step, index) => (
        <View key={step.id} role="listitem" style={styles.step}>
          <Column gap="none" style={styles.rail}>
            <Icon name={step.icon ?? 'check-circle'} size="action" colour={step.colour} />
            {index < steps.length - 1 && <View style={styles.line} />}
          </Column>
          <Column gap="none" grow style={index < steps.length - 1 && styles.spaced}>
            <Text variant={step.isCurrent ? 'strong' : 'body'}>{step.title}</Text>
            {!!step.detail && <Caption>{step.detail}</Caption>}
            {step.content}
          </Column>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colours) => ({
  step: { flexDirection: 'row', gap: space.gap },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 1.5, backgroundColor: colours.border },
  spaced: { paddingBottom: space.card },
}));
