import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useText } from '@/lib/hooks/useText';

interface Props {
  title: string;
  postId: string | null;
  sourceId: string;
  sourceLink: string;
}

/** Opens the form for an issue that is linked to the source record. */
export function OpenIssueButton({ postId, ...source }: Props) {
  const t = useText();
  const params = { ...source, ...(postId && { postId }) };
  return (
    <Button
      icon="forum"
      label={t('emergencies.openIssue')}
      onPress={() => router.push({ pathname: '/issues/new', params })}
    />
  );
}
