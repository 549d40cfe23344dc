import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useText } from '@/lib/hooks/useText';

/** Opens the record from which an issue or a meeting was created. Renders nothing without `link`. */
export function SourceButton({ link }: { link: string | null }) {
  const t = useText();
  if (!link) return null;
  return <Button icon="link" label={t('issues.openSource')} onPress={() => router.push(link)} />;
}
