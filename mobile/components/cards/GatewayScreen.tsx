import { cardRoutes } from '@watchround/core/routes/cards';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { CopyButton } from '@/components/ui/CopyButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Caption, Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function NewKeyCard({ gatewayKey }: { gatewayKey: string }) {
  const t = useText();
  return (
    <Card title={t('cards.key')}>
      <Text selectable>{gatewayKey}</Text>
      <Caption>{t('cards.keyHint')}</Caption>
      <CopyButton text={gatewayKey} />
    </Card>
  );
}

export function GatewayScreen() {
  const t = useText();
  const formats = useFormats();
  const [newKey, setNewKey] = useState('');
  const status = useRead(cardRoutes.getKeyStatus, {});
  const createKey = useWrite(cardRoutes.createKey);
  const revokeKey = useWrite(cardRoutes.revokeKey);
  const hasKey = Boolean(status.data?.createdAt);
  const issueKey = async () => setNewKey((await createKey({})).key);
  const keyButton = hasKey ? (
    <ConfirmButton
      kind="main"
      icon="vpn-key"
      label={t('cards.replaceKey')}
      question={{ text: t('cards.keyWarning') }}
      onConfirm={issueKey}
    />
  ) : (
    <Button kind="main" icon="vpn-key" label={t('cards.createKey')} onPress={issueKey} />
  );

  return (
    <Screen title={t('cards.gateway')} footer={status.data && keyButton}>
      <QueryView query={status}>
        {({ url, createdAt }) => (
          <Card>
            <Text>{t('cards.gatewayHint')}</Text>
            <DetailRow label={t('cards.gatewayAddress')} value={url} />
            <DetailRow
              label={t('cards.key')}
              value={
                createdAt
                  ? t('cards.keyCreatedAt', { time: formats.fullDateTime(createdAt) })
                  : t('cards.noKey')
              }
            />
            {hasKey && (
              <ConfirmButton
                kind="danger"
                label={t('cards.revokeKey')}
                question={{ text: t('cards.keyWarning') }}
                onConfirm={() => revokeKey({}).then(() => setNewKey(''))}
              />
            )}
          </Card>
        )}
      </QueryView>
      {!!newKey && <NewKeyCard gatewayKey={newKey} />}
    </Screen>
  );
}
