import { postDetails, postRoutes, type Post } from '@watchround/core/routes/posts';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { LocationField } from '@/components/forms/LocationField';
import { NumberField, TextField } from '@/components/forms/TextField';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';

const DEFAULT_RADIUS_M = 100;

export function PostFormScreen({ post }: { post?: Post & { orders: string } }) {
  const t = useText();
  const createPost = useWrite(postRoutes.create, 'common.saved');
  const updatePost = useWrite(postRoutes.update, 'common.saved');
  const form = useSchemaForm(postDetails, {
    name: post?.name ?? '',
    orders: post?.orders ?? '',
    radiusM: post?.radiusM ?? DEFAULT_RADIUS_M,
    place: post && { lat: post.lat, lng: post.lng },
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(post ? 'posts.edit' : 'posts.new')}
      form={form}
      onSubmit={(values) =>
        (post ? updatePost({ ...values, postId: post.id }) : createPost(values)).then(goBack)
      }
    >
      <TextField control={control} name="name" label={t('posts.nameQuestion')} />
      <LocationField
        control={control}
        name="place"
        label={t('posts.placeQuestion')}
        radiusM={useWatch({ control, name: 'radiusM' })}
      />
      <NumberField
        control={control}
        name="radiusM"
        label={t('posts.radius')}
        hint={t('posts.radiusHint')}
      />
      <TextField
        control={control}
        name="orders"
        label={t('onPost.orders')}
        hint={t('onPost.ordersHint')}
        multiline
      />
    </FormScreen>
  );
}

export function EditPostScreen({ postId }: { postId: string }) {
  const t = useText();
  return (
    <QueryScreen title={t('posts.edit')} query={useRead(postRoutes.get, { postId })}>
      {(post) => <PostFormScreen post={post} />}
    </QueryScreen>
  );
}
