import { getProfileLink, profileRoutes } from '@watchround/core/routes/profiles';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { saveDownload } from '@/lib/services/downloads';

/** An admin's controls for an active member's QR code. */
export function ProfileCodeCard({ memberId }: { memberId: string }) {
  const t = useText();
  const code = useRead(profileRoutes.getCode, { memberId }).data;
  const replaceCode = useWrite(profileRoutes.replaceCode, 'profiles.replaced');

  return (
    <Card
      title={t('profiles.code')}
      accessory={
        code && (
          <IconButton
            icon="qr-code"
            label={t('profiles.open')}
            onPress={() => router.push(getProfileLink(code.id))}
          />
        )
      }
    >
      <Row wrap>
        <Button
          grow
          label={t('profiles.print')}
          onPress={() => saveDownload(profileRoutes.printCard, { memberId }, t('cards.single'))}
        />
        <ConfirmButton
          grow
          label={t('profiles.replace')}
          question={{ text: t('profiles.replaceWarning') }}
          onConfirm={() => replaceCode({ memberId })}
        />
      </Row>
    </Card>
  );
}
