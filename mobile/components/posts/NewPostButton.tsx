import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useText } from '@/lib/hooks/useText';

export function NewPostButton() {
  const t = useText();
  return (
    <Button
      kind="main"
      icon="add"
      label={t('posts.new')}
      onPress={() => router.push('/posts/new')}
    />
  );
}
