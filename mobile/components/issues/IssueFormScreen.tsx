import {
  issueDetails,
  issuePriorities,
  issueRoutes,
  type IssueDetails,
} from '@watchround/core/routes/issues';
import { plusDays } from '@watchround/core/time';
import { router } from 'expo-router';
import { ChipsField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MemberField } from '@/components/forms/MemberField';
import { MembersField } from '@/components/forms/MultiChoiceField';
import { PostField } from '@/components/forms/PostField';
import { TextField } from '@/components/forms/TextField';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';
import { IssueScreen } from './IssueScreen';

const DEFAULT_DAYS_TO_RESOLVE = 7;

interface FormProps {
  title: string;
  defaults: IssueDetails;
  onSubmit(details: IssueDetails): unknown;
}

function IssueForm({ title, defaults, onSubmit }: FormProps) {
  const t = useText();
  const form = useSchemaForm(issueDetails, defaults);
  const { control } = form;
  return (
    <FormScreen title={title} form={form} onSubmit={onSubmit}>
      <TextField control={control} name="title" label={t('issues.titleQuestion')} />
      <TextField
        control={control}
        name="description"
        label={t('issues.descriptionQuestion')}
        multiline
      />
      <ChipsField
        control={control}
        name="priority"
        label={t('issues.priority')}
        options={issuePriorities.map((value) => ({ value, label: t(`issues.priority.${value}`) }))}
      />
      <PostField
        control={control}
        name="postId"
        label={t('posts.which')}
        placeholder={t('issues.anyPost')}
      />
      <MemberField control={control} name="ownerId" label={t('issues.ownerQuestion')} />
      <DateTimeField control={control} name="dueOn" mode="date" label={t('tasks.dueQuestion')} />
      <MembersField control={control} name="memberIds" label={t('issues.groupQuestion')} />
    </FormScreen>
  );
}

interface NewIssueProps {
  title?: string;
  postId?: string;
  /** Comma-separated. */
  memberIds?: string;
  sourceId?: string;
  sourceLink?: string;
}

export function NewIssueScreen({
  title = '',
  postId,
  memberIds,
  sourceId,
  sourceLink,
}: NewIssueProps) {
  const t = useText();
  const createIssue = useWrite(issueRoutes.create, 'issues.created');
  const defaults: IssueDetails = {
    title,
    description: '',
    priority: 'normal',
    postId: postId || null,
    ownerId: '',
    dueOn: plusDays(useToday(), DEFAULT_DAYS_TO_RESOLVE),
    memberIds: memberIds ? memberIds.split(',') : [],
  };

  async function submitIssue(details: IssueDetails): Promise<void> {
    const issue = await createIssue({ ...details, sourceId, sourceLink });
    router.replace(`/issues/${issue.id}`);
  }

  return <IssueForm title={t('issues.new')} defaults={defaults} onSubmit={submitIssue} />;
}

/** Shows the issue itself unless the signed-in member may change it. */
export function EditIssueScreen({ issueId }: { issueId: string }) {
  const title = useText()('issues.edit');
  const updateIssue = useWrite(issueRoutes.update, 'common.saved');
  return (
    <QueryScreen title={title} query={useRead(issueRoutes.get, { issueId })}>
      {(issue) =>
        issue.canManage ? (
          <IssueForm
            title={title}
            defaults={{ ...issue, memberIds: issue.members.map(({ id }) => id) }}
            onSubmit={(details) => updateIssue({ issueId, ...details }).then(goBack)}
          />
        ) : (
          <IssueScreen issueId={issueId} />
        )
      }
    </QueryScreen>
  );
}
