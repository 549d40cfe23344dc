import { inspectionRoutes } from '@watchround/core/routes/inspections';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MemberField } from '@/components/forms/MemberField';
import { PostField } from '@/components/forms/PostField';
import { useDefaultPostId } from '@/lib/hooks/useDefaultPostId';
import { useToday } from '@/lib/hooks/useNow';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';
import { ChecklistField } from './ChecklistField';
import { PostsRequiredScreen } from './PostsRequiredScreen';

function InspectionForm() {
  const t = useText();
  const createInspection = useWrite(inspectionRoutes.create, 'inspections.planned');
  const defaultPostId = useDefaultPostId();
  const form = useSchemaForm(inspectionRoutes.create.input, {
    inspectorId: '',
    postId: defaultPostId,
    plannedOn: useToday(),
    checklistId: null,
  });
  const { control } = form;
  return (
    <FormScreen
      title={t('inspections.new')}
      form={form}
      onSubmit={(values) => createInspection(values).then(goBack)}
    >
      <PostField control={control} name="postId" label={t('posts.which')} />
      <MemberField
        control={control}
        name="inspectorId"
        label={t('inspections.inspectorQuestion')}
      />
      <DateTimeField control={control} name="plannedOn" mode="date" label={t('common.day')} />
      <ChecklistField control={control} name="checklistId" />
    </FormScreen>
  );
}

export function InspectionFormScreen() {
  const t = useText();
  return (
    <PostsRequiredScreen title={t('inspections.new')}>
      {() => <InspectionForm />}
    </PostsRequiredScreen>
  );
}
