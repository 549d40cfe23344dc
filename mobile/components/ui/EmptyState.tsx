import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/states';
import { space } from '@/constants/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  return (
    <Column gap="small" centered style={styles.container}>
      <Icon name={icon} size="empty" colour="muted" />
      <Text variant="heading" centered>
        {title}
      </Text>
      {!!hint && (
        <Text colour="muted" centered>
          {hint}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: space.wide },
});
