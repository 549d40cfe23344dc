import { feedbackRoutes, type Feedback } from '@watchround/core/routes/feedback';
import { useState } from 'react';
import { MemberPickerDialog } from '@/components/forms/MemberField';
import { Button } from '@/components/ui/Button';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useDialog } from '@/lib/hooks/useDialog';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { FeedbackCard } from './FeedbackCard';
import { FeedbackDialog } from './FeedbackDialog';
import { FeedbackScreen } from './FeedbackScreen';

function GiveFeedbackButton() {
  const t = useText();
  const picker = useDialog();
  const [member, setMember] = useState<{ id: string; name: string }>();
  const createFeedback = useWrite(feedbackRoutes.create, 'feedback.sent');
  return (
    <>
      <Button kind="main" icon="rate-review" label={t('feedback.give')} onPress={picker.open} />
      {picker.isOpen && (
        <MemberPickerDialog
          title={t('feedback.memberQuestion')}
          onSelect={setMember}
          onClose={picker.close}
        />
      )}
      {member && (
        <FeedbackDialog
          memberName={member.name}
          onSubmit={(details) => createFeedback({ memberId: member.id, ...details })}
          onClose={() => setMember(undefined)}
        />
      )}
    </>
  );
}

export function FeedbackListScreen() {
  const t = useText();
  const [state, setState] = useState<Feedback['state']>();
  return (
    <ListDetailScreen
      title={t('feedback.title')}
      basePath="/feedback"
      tabs={
        <TopTabs<typeof state>
          label={t('common.state')}
          value={state}
          onChange={setState}
          options={[
            { value: undefined, label: t('common.all') },
            { value: 'pending', label: t('feedback.state.pending') },
          ]}
        />
      }
      query={usePages(feedbackRoutes.list, { state })}
      empty={{ icon: 'rate-review', title: t('feedback.empty'), hint: t('feedback.emptyHint') }}
      renderItem={(feedback, selection) => <FeedbackCard feedback={feedback} {...selection} />}
      renderDetail={(id) => <FeedbackScreen feedbackId={id} />}
      footer={<GiveFeedbackButton />}
    />
  );
}
