import { Redirect, router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useText } from '@/lib/hooks/useText';
import { usePairing } from '@/lib/services/gateUnit';

/** For the sign-in screen. A paired device goes straight to its intercom. */
export function GateUnitLink() {
  const t = useText();
  if (usePairing()) return <Redirect href="/gate-unit" />;
  return (
    <Button
      kind="plain"
      icon="doorbell"
      label={t('gateUnits.setUp')}
      onPress={() => router.push('/gate-unit')}
    />
  );
}
