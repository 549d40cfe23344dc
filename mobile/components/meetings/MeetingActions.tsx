import { meetingRoutes, type Meeting } from '@watchround/core/routes/meetings';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDialog } from '@/lib/hooks/useDialog';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function CancelMeetingDialog({ meeting, onClose }: { meeting: Meeting; onClose(): void }) {
  const t = useText();
  const cancelMeeting = useWrite(meetingRoutes.cancel);
  const [includesLater, setIncludesLater] = useState(false);
  return (
    <Dialog
      title={t('meetings.cancel')}
      onClose={onClose}
      buttons={
        <>
          <Button grow label={t('meetings.keep')} onPress={onClose} />
          <Button
            grow
            kind="filled"
            label={t('meetings.cancel')}
            onPress={() => cancelMeeting({ meetingId: meeting.id, includesLater }).then(onClose)}
          />
        </>
      }
    >
      <Text>{t('meetings.cancelWarning')}</Text>
      {meeting.isWeekly && (
        <CheckboxRow
          label={t('meetings.includesLater')}
          isChecked={includesLater}
          onChange={setIncludesLater}
        />
      )}
    </Dialog>
  );
}

export function HostActions({ meeting }: { meeting: Meeting }) {
  const t = useText();
  const dialog = useDialog();
  return (
    <Row wrap>
      <Button
        grow
        icon="edit"
        label={t('common.edit')}
        onPress={() => router.push(`/meetings/${meeting.id}/edit`)}
      />
      <Button grow icon="event-busy" label={t('meetings.cancel')} onPress={dialog.open} />
      {dialog.isOpen && <CancelMeetingDialog meeting={meeting} onClose={dialog.close} />}
    </Row>
  );
}

export function ResponseButtons({ meeting: { id: meetingId, response } }: { meeting: Meeting }) {
  const t = useText();
  const sendResponse = useWrite(meetingRoutes.respond);
  return (
    <Row wrap>
      {response !== 'declined' && (
        <Button
          grow
          icon="close"
          label={t('meetings.decline')}
          onPress={() => sendResponse({ meetingId, response: 'declined' })}
        />
      )}
      {response !== 'accepted' && (
        <Button
          grow
          kind="filled"
          icon="check"
          label={t('meetings.accept')}
          onPress={() => sendResponse({ meetingId, response: 'accepted' })}
        />
      )}
    </Row>
  );
}
