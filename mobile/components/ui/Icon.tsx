import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { IconName } from '@/constants/states';
import { iconSize, usePalette, type Colour } from '@/constants/theme';

interface Props {
  name: IconName;
  size?: keyof typeof iconSize;
  colour?: Colour;
}

export function Icon({ name, size = 'inline', colour = 'text' }: Props) {
  return (
    <MaterialIcons aria-hidden name={name} size={iconSize[size]} color={usePalette()[colour]} />
  );
}
