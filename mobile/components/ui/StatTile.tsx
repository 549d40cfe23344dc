import { View } from 'react-native';
import type { IconName } from '@/constants/states';
import { radius, shadow, space, themed } from '@/constants/theme';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  value: string | number;
  label: string;
  onPress?(): void;
}

export function StatTile({ icon, value, label, onPress }: Props) {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size="statistic" />
      <Text variant="statistic">{value}</Text>
      <Caption>{label}</Caption>
    </>
  );
  if (!onPress) return <View style={styles.tile}>{content}</View>;
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  );
}

const useStyles = themed((colours) => ({
  tile: {
    flexGrow: 1,
    padding: space.card,
    borderRadius: radius.panel,
    backgroundColor: colours.card,
    ...shadow,
  },
}));
