import { drawRoutes } from '@watchround/core/routes/draws';
import { postRoutes, type Post } from '@watchround/core/routes/posts';
import { router } from 'expo-router';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MembersField, MultiChipsField } from '@/components/forms/MultiChoiceField';
import { NumberField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ChecklistField } from './ChecklistField';

function DrawForm({ posts }: { posts: Post[] }) {
  const t = useText();
  const createDraw = useWrite(drawRoutes.create, 'draws.step.drawn');
  const form = useSchemaForm(drawRoutes.create.input, {
    inspectorIds: [],
    postIds: posts.map(({ id }) => id),
    count: 1,
    plannedOn: useToday(),
    checklistId: null,
  });
  const { control } = form;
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
          icon="deselect"
          label={t('draws.clearPosts')}
          onPress={() => form.setValue('postIds', [])}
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
    <QueryScreen title={t('draws.new')} query={useRead(postRoutes.list, {})}>
      {(posts) => <DrawForm posts={posts} />}
    </QueryScreen>
  );
}
