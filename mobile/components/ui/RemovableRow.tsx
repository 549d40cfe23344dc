import type { IconName } from '@/constants/states';
import { useText } from '@/lib/hooks/useText';
import { IconButton } from './IconButton';
import { StatusRow } from './StatusRow';

export function RemovableRow({
  icon,
  name,
  onRemove,
}: {
  icon: IconName;
  name: string;
  onRemove(): void;
}) {
  const t = useText();
  return (
    <StatusRow icon={icon} text={name}>
      <IconButton icon="close" label={t('common.removeNamed', { name })} onPress={onRemove} />
    </StatusRow>
  );
}
