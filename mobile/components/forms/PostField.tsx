import { postRoutes } from '@watchround/core/routes/posts';
import type { FieldValues } from 'react-hook-form';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { SelectField } from './ChoiceField';
import type { FieldProps } from './Field';

export function PostField<Values extends FieldValues, Parsed>(
  props: FieldProps<Values, Parsed> & { placeholder?: string },
) {
  const t = useText();
  const { data: posts, error } = useRead(postRoutes.list, {});
  const hint = posts?.length === 0 ? t('posts.addFirst') : error?.message;
  return (
    <SelectField
      hint={hint}
      options={posts?.map(({ id, name }) => ({ value: id, label: name })) ?? []}
      {...props}
    />
  );
}
