import { ActivityIndicator } from 'react-native';
import type { IconName } from '@/constants/states';
import { radius, space, themed, touch, usePalette } from '@/constants/theme';
import { useAction } from '@/lib/hooks/useAction';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const labelColours = {
  main: 'onAction',
  filled: 'onAction',
  outlined: 'text',
  danger: 'danger',
  plain: 'text',
} as const;

interface Props {
  label: string;
  /** A returned promise shows a spinner until it settles, and a rejection shows a toast. */
  onPress(): unknown;
  kind?: keyof typeof labelColours;
  icon?: IconName;
  disabled?: boolean;
  /** Shares the width of a row. */
  grow?: boolean;
}

export function Button({ label, onPress, kind = 'outlined', icon, disabled, grow }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const { runAction, isPending } = useAction(onPress);
  const colour = labelColours[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={() => runAction()}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {isPending && <ActivityIndicator aria-hidden color={palette[colour]} />}
      {!isPending && icon && <Icon name={icon} size="action" colour={colour} />}
      <Text variant="button" colour={colour} centered style={kind === 'main' && styles.mainLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    minHeight: touch.button,
    paddingHorizontal: space.card,
    paddingVertical: space.tight,
    borderRadius: radius.card,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  main: { minHeight: touch.main, backgroundColor: colours.action },
  mainLabel: { textTransform: 'uppercase', letterSpacing: 0.5 },
  filled: { backgroundColor: colours.action },
  outlined: { borderWidth: 1.5, borderColor: colours.action, backgroundColor: colours.card },
  danger: { borderWidth: 1.5, borderColor: colours.danger, backgroundColor: colours.card },
  plain: {},
}));
