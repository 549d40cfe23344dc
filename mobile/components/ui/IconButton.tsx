import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/states';
import type { Colour } from '@/constants/theme';
import { useAction } from '@/lib/hooks/useAction';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
  colour?: Colour;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, colour, disabled }: Props) {
  const { runAction, isPending } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isPending}
      onPress={() => runAction()}
      style={styles.button}
    >
      <Icon name={icon} size="action" colour={colour} />
    </Touchable>
  );
}

/** For the `actions` of a `Screen`. */
export function HeaderButton(props: Omit<Props, 'colour'>) {
  return <IconButton colour="onBand" {...props} />;
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
