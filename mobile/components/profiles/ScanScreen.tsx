import { getProfileLink, parseProfileCode, profileRoutes } from '@watchround/core/routes/profiles';
import { router } from 'expo-router';
import { ScannerDialog } from '@/components/device/ScannerDialog';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useDialog } from '@/lib/hooks/useDialog';
import { useMe } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { announceFailure } from '@/lib/services/outcome';

export function ScanScreen() {
  const t = useText();
  const scanner = useDialog();
  const ownCode = useRead(profileRoutes.getCode, { memberId: useMe().id }).data;

  function openScannedProfile(scannedText: string): void {
    const code = parseProfileCode(scannedText);
    if (code) router.push(getProfileLink(code));
    else announceFailure(t('profiles.notProfileCode'));
  }

  return (
    <Screen
      title={t('profiles.title')}
      footer={
        <Button
          kind="main"
          icon="qr-code-scanner"
          label={t('profiles.scan')}
          onPress={scanner.open}
        />
      }
    >
      <EmptyState
        icon="qr-code-scanner"
        title={t('profiles.scanTitle')}
        hint={t('profiles.scanHint')}
      >
        {ownCode && (
          <Button
            icon="badge"
            label={t('profiles.openOwn')}
            onPress={() => router.push(getProfileLink(ownCode.id))}
          />
        )}
      </EmptyState>
      {scanner.isOpen && (
        <ScannerDialog
          title={t('profiles.scan')}
          onCode={openScannedProfile}
          onClose={scanner.close}
        />
      )}
    </Screen>
  );
}
