import { setStringAsync } from 'expo-clipboard';
import type { ComponentProps } from 'react';
import { useText } from '@/lib/hooks/useText';
import { announceSuccess } from '@/lib/services/outcome';
import { Button } from './Button';

export function CopyButton({
  text,
  ...props
}: { text: string } & Pick<ComponentProps<typeof Button>, 'kind' | 'grow'>) {
  const t = useText();
  const copyText = () => setStringAsync(text).then(() => announceSuccess(t('common.copied')));
  return <Button icon="content-copy" label={t('common.copy')} onPress={copyText} {...props} />;
}
