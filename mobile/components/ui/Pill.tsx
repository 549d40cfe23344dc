import { View } from 'react-native';
import type { IconName, StateLook, Tone } from '@/constants/states';
import { radius, space, themed } from '@/constants/theme';
import { useText } from '@/lib/hooks/useText';
import { Icon } from './Icon';
import { Text } from './Text';

const labelColours = {
  solid: 'onAction',
  outline: 'text',
  quiet: 'muted',
  danger: 'danger',
} as const;
const MAX_BADGE_COUNT = 99;

export function Pill({
  label,
  icon,
  tone = 'quiet',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles[tone]]}>
      {icon && <Icon name={icon} size="small" colour={labelColours[tone]} />}
      <Text variant="label" colour={labelColours[tone]}>
        {label}
      </Text>
    </View>
  );
}

export function StatePill({ state }: { state: StateLook }) {
  const t = useText();
  return <Pill label={t(state.text)} icon={state.icon} tone={state.tone} />;
}

export function CountBadge({ count = 0 }: { count?: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, styles.solid]}>
      <Text
        variant="label"
        colour="onAction"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        centered
      >
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themed((colours) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    maxWidth: '100%',
    paddingHorizontal: space.small,
    paddingVertical: 1,
    borderRadius: radius.panel,
    borderWidth: 1,
  },
  badge: { minWidth: 18, paddingHorizontal: space.tight, borderRadius: radius.round },
  solid: { backgroundColor: colours.action, borderColor: colours.action },
  outline: { backgroundColor: colours.card, borderColor: colours.action },
  quiet: { backgroundColor: colours.fill, borderColor: colours.fill },
  danger: { backgroundColor: colours.dangerFill, borderColor: colours.danger },
}));
