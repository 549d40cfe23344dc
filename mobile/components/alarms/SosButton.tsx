import { fieldStaff } from '@watchround/core/roles';
import { SECOND } from '@watchround/core/time';
import { router } from 'expo-router';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, themed } from '@/constants/theme';
import { useAction } from '@/lib/hooks/useAction';
import { useHasRole } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { prepareSosPosition, raiseSos } from '@/lib/services/sos';

/** A long press raises an SOS; a tap opens the SOS screen. */
export function SosButton({ isLarge }: { isLarge?: boolean }) {
  const t = useText();
  const styles = useStyles();
  const { runAction } = useAction(() => raiseSos());
  if (!useHasRole(fieldStaff)) return null;
  return (
    <Touchable
      aria-label={t('sos.holdLabel')}
      accessibilityActions={[{ name: 'longpress' }]}
      onAccessibilityAction={() => runAction()}
      delayLongPress={SECOND}
      onPressIn={prepareSosPosition}
      onLongPress={() => runAction()}
      onPress={() => router.navigate('/sos')}
      style={[styles.button, isLarge && styles.large]}
    >
      <Text variant={isLarge ? 'timer' : 'label'} colour="onAction" selectable={false}>
        SOS
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colours) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.small,
    borderRadius: radius.round,
    backgroundColor: colours.danger,
  },
  large: { width: 180, height: 180 },
}));
