import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useAlarmStatus, useOwnAlarm } from '@/lib/hooks/useOwnAlarm';
import { useText } from '@/lib/hooks/useText';
import { useOutboxItems } from '@/lib/services/outbox/queue';
import { confirmCheckCall, withdrawAlarm } from '@/lib/services/sos';
import { hasVolumeKeys } from '@/lib/services/volumeKeys';
import { PhoneButton } from './PhoneButton';
import { SosButton } from './SosButton';

function CheckCallCard({ dueAt }: { dueAt: string }) {
  const t = useText();
  const formats = useFormats();
  const isQueued = useOutboxItems((items) => items.some(({ label }) => label === 'sos.checkCall'));
  return (
    <Card title={t('sos.checkCall')}>
      <StatusRow
        icon="schedule"
        isError={isQueued}
        text={
          isQueued
            ? t('sos.checkCallQueued')
            : t('sos.checkCallNext', { time: formats.time(dueAt) })
        }
      />
      <Button kind="filled" label={t('sos.confirmSafe')} onPress={confirmCheckCall} />
    </Card>
  );
}

export function SosScreen() {
  const t = useText();
  const alarm = useOwnAlarm();
  const status = useAlarmStatus();

  return (
    <Screen title={t('sos.title')}>
      <Column padded centered>
        <SosButton isLarge />
        <Text variant="strong" centered>
          {t('sos.holdHint')}
        </Text>
        {hasVolumeKeys && (
          <Text colour="muted" centered>
            {t('sos.volumeHint')}
          </Text>
        )}
      </Column>
      {!alarm && <StatusRow icon="verified-user" text={t('sos.idle')} />}
      {alarm && !alarm.isWithdrawing && (
        <ConfirmButton
          icon="undo"
          label={t('sos.withdraw')}
          question={{ text: t('sos.withdrawText') }}
          onConfirm={() => withdrawAlarm(alarm.id)}
        />
      )}
      <Column>
        {status?.contacts.map((contact) => (
          <PhoneButton key={contact.phone} contact={contact} />
        ))}
      </Column>
      {status?.contacts.length === 0 && (
        <StatusRow icon="phone-disabled" text={t('sos.noContacts')} />
      )}
      {!!status?.checkCallDueAt && <CheckCallCard dueAt={status.checkCallDueAt} />}
    </Screen>
  );
}
