import { useText } from '@/lib/hooks/useText';
import { HeaderButton } from './IconButton';

export function ExportCsvButton({ onPress }: { onPress(): unknown }) {
  const t = useText();
  return <HeaderButton icon="download" label={t('common.exportCsv')} onPress={onPress} />;
}
