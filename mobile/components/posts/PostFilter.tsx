import { postRoutes } from '@watchround/core/routes/posts';
import { Select } from '@/components/ui/Select';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

export function PostFilter({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange(postId: string | undefined): void;
}) {
  const t = useText();
  const { data: posts = [] } = useRead(postRoutes.list, { includeRetired: true });
  return (
    <Select
      label={t('posts.post')}
      placeholder={t('posts.all')}
      options={posts.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={onChange}
    />
  );
}
