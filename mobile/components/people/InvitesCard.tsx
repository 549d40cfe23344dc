import { inviteRoutes } from '@watchround/core/routes/invites';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function InvitesCard() {
  const t = useText();
  const formats = useFormats();
  const invites = usePages(inviteRoutes.list, {});
  const revokeInvite = useWrite(inviteRoutes.revoke, 'people.inviteRevoked');
  if (!invites.data?.length) return null;
  return (
    <Card title={t('people.openInvites')}>
      {invites.data.map(({ id, name, role, expiresAt }) => (
        <Row key={id}>
          <Column gap="none" grow>
            <Text variant="strong">{name}</Text>
            <Caption>
              {t(`people.role.${role}`)} ·{' '}
              {t('people.validUntil', { time: formats.dateTime(expiresAt) })}
            </Caption>
          </Column>
          <IconButton
            icon="close"
            label={t('people.revokeInvite', { name })}
            onPress={() => revokeInvite({ inviteId: id })}
          />
        </Row>
      ))}
      {invites.hasNextPage && (
        <Button
          kind="plain"
          label={t('common.showMore')}
          onPress={() => invites.fetchNextPage?.({ cancelRefetch: false })}
        />
      )}
    </Card>
  );
}
