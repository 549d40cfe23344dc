import { optionalPushKinds, pushRoutes } from '@watchround/core/routes/push';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { StatusRow } from '@/components/ui/StatusRow';
import { Caption, Text } from '@/components/ui/Text';
import { services } from '@/lib/appServices';
import { enablePush, usePushStatus } from '@/lib/hooks/usePush';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { openDeviceSettings } from '@/lib/services/permissions';

export function NotificationsCard() {
  const t = useText();
  const status = usePushStatus() ?? 'off';
  const setMuted = useWrite(pushRoutes.setMuted);
  return (
    <Card title={t('push.title')}>
      <StatusRow
        icon={status === 'on' ? 'notifications-active' : 'notifications-none'}
        text={t(`push.status.${status}`)}
      />
      {(status === 'off' || status === 'noDistributor') && (
        <Button kind="filled" label={t('push.enable')} onPress={enablePush} />
      )}
      {status === 'blocked' && (
        <Button label={t('device.openSettings')} onPress={openDeviceSettings} />
      )}
      {status === 'on' && (
        <Button
          label={t('push.sendTest')}
          onPress={() => services.push.send('alarm', { body: t('push.testBody') })}
        />
      )}
      <Row gap="gap">
        <Icon name="lock" size="statistic" colour="muted" />
        <Column gap="none" grow>
          <Text variant="strong">{t('push.kind.alarm')}</Text>
          <Caption>{t('push.alwaysOn')}</Caption>
        </Column>
      </Row>
      <QueryView query={useRead(pushRoutes.getSettings, {})}>
        {({ mutedKinds }) =>
          optionalPushKinds.map((kind) => (
            <CheckboxRow
              key={kind}
              label={t(`push.kind.${kind}`)}
              isChecked={!mutedKinds.includes(kind)}
              onChange={(isOn) => setMuted({ kind, isMuted: !isOn })}
            />
          ))
        }
      </QueryView>
    </Card>
  );
}
