import { admins } from '@watchround/core/roles';
import { alarmRoutes } from '@watchround/core/routes/alarms';
import { FormDialog } from '@/components/forms/FormDialog';
import { PostField } from '@/components/forms/PostField';
import { NumberField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { useDefaultPostId } from '@/lib/hooks/useDefaultPostId';
import { useDialog } from '@/lib/hooks/useDialog';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function EscalationDialog({
  escalationSeconds,
  onClose,
}: {
  escalationSeconds: number;
  onClose(): void;
}) {
  const t = useText();
  const form = useSchemaForm(alarmRoutes.setEscalation.input, { escalationSeconds });
  return (
    <FormDialog
      title={t('alarms.escalation')}
      form={form}
      onSubmit={useWrite(alarmRoutes.setEscalation, 'common.saved')}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="escalationSeconds"
        label={t('alarms.escalationSeconds')}
      />
    </FormDialog>
  );
}

function CheckCallDialog({ onClose }: { onClose(): void }) {
  const t = useText();
  const defaultPostId = useDefaultPostId();
  const form = useSchemaForm(alarmRoutes.setCheckCall.input, {
    postId: defaultPostId,
    intervalMinutes: 60,
  });
  return (
    <FormDialog
      title={t('alarms.checkCalls')}
      form={form}
      onSubmit={useWrite(alarmRoutes.setCheckCall, 'common.saved')}
      onClose={onClose}
    >
      <PostField control={form.control} name="postId" label={t('posts.which')} />
      <NumberField
        control={form.control}
        name="intervalMinutes"
        label={t('alarms.intervalMinutes')}
      />
    </FormDialog>
  );
}

export function AlarmSettingsScreen() {
  const t = useText();
  const isAdmin = useHasRole(admins);
  const escalationDialog = useDialog();
  const checkCallDialog = useDialog();
  const setCheckCall = useWrite(alarmRoutes.setCheckCall, 'common.saved');
  return (
    <Screen title={t('alarms.settings')}>
      <QueryView query={useRead(alarmRoutes.getSettings, {})}>
        {({ escalationSeconds, checkCalls }) => (
          <>
            <Card title={t('alarms.escalation')}>
              <Text colour="muted">{t('alarms.escalationHint')}</Text>
              <DetailRow
                label={t('alarms.wait')}
                value={t('common.seconds', { seconds: escalationSeconds })}
                onPress={isAdmin ? escalationDialog.open : undefined}
              />
              {escalationDialog.isOpen && (
                <EscalationDialog
                  escalationSeconds={escalationSeconds}
                  onClose={escalationDialog.close}
                />
              )}
            </Card>
            <Card title={t('alarms.checkCalls')}>
              <Text colour="muted">{t('alarms.checkCallsHint')}</Text>
              {checkCalls.map(({ postId, postName, intervalMinutes }) => (
                <StatusRow
                  key={postId}
                  icon="health-and-safety"
                  text={postName}
                  detail={t('alarms.every', {
                    time: t('common.minutes', { minutes: intervalMinutes }),
                  })}
                >
                  <IconButton
                    icon="close"
                    label={t('common.removeNamed', { name: postName })}
                    onPress={() => setCheckCall({ postId, intervalMinutes: null })}
                  />
                </StatusRow>
              ))}
              <Button icon="add" label={t('alarms.addCheckCall')} onPress={checkCallDialog.open} />
              {checkCallDialog.isOpen && <CheckCallDialog onClose={checkCallDialog.close} />}
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
