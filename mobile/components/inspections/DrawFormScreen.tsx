import { drawRoutes } from '@watchround/core/routes/draws';
import type { Post } from '@watchround/core/routes/posts';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MembersField, MultiChipsField } from '@/components/forms/MultiChoiceField';
import { NumberField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useToday } from '@/lib/hooks/useNow';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ChecklistField } from './ChecklistField';
import { PostsRequiredScreen } from './PostsRequiredScreen';

function DrawForm({ posts }: { posts: Post[] }) {
  const t = useText();
  const createDraw = useWrite(drawRoutes.create, 'draws.step.drawn');
  const allPostIds = posts.map(({ id }) => id);
  const form = useSchemaForm(drawRoutes.create.input, {
    inspectorIds: [],
    postIds: allPostIds,
    count: 1,
    plannedOn: useToday(),
    checklistId: null,
  });
  const { control } = form;
  const hasAllPosts = useWatch({ control, name: 'postIds' }).length === posts.length;
  return (
    <FormScreen
      title={t('draws.new')}
      form={form}
      submitIcon="casino"
      submitLabel={t('draws.submit')}
      onSubmit={async (values) =>
        router.replace(`/inspections/draws/${(await createDraw(values)).id}`)
      }
    >
      <MembersField
        control={control}
        name="inspectorIds"
        label={t('draws.inspectors')}
        hint={t('inspections.ownPost')}
      />
      <MultiChipsField
        control={control}
        name="postIds"
        label={t('draws.posts')}
        options={posts.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <Row>
        <Button
          kind="plain"
          icon={hasAllPosts ? 'deselect' : 'select-all'}
          label={t(hasAllPosts ? 'draws.clearPosts' : 'draws.selectPosts')}
          onPress={() => form.setValue('postIds', hasAllPosts ? [] : allPostIds)}
        />
      </Row>
      <NumberField control={control} name="count" label={t('draws.countQuestion')} />
      <DateTimeField control={control} name="plannedOn" mode="date" label={t('common.day')} />
      <ChecklistField control={control} name="checklistId" />
    </FormScreen>
  );
}

export function DrawFormScreen() {
  const t = useText();
  return (
    <PostsRequiredScreen title={t('draws.new')}>
      {(posts) => <DrawForm posts={posts} />}
    </PostsRequiredScreen>
  );
}
