import { gateUnitRoutes } from '@watchround/core/routes/gateUnits';
import { useCallback, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AuthPage } from '@/components/auth/AuthPage';
import { CallView } from '@/components/calls/CallView';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, themed } from '@/constants/theme';
import { useAction } from '@/lib/hooks/useAction';
import { submitForm, useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { pairGateUnit, requestAsGateUnit, usePairing, type Pairing } from '@/lib/services/gateUnit';
import { goBack } from '@/lib/utils/navigation';

const CALL_BUTTON_SIZE = 240;

function PairingForm() {
  const t = useText();
  const form = useSchemaForm(gateUnitRoutes.pair.input, { code: '' });
  const submitCode = () => submitForm(form, pairGateUnit);
  return (
    <AuthPage subtitle={t('gateUnits.pairingHint')}>
      <Card>
        <TextField
          control={form.control}
          name="code"
          label={t('gateUnits.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submitCode}
        />
        <FormError form={form} />
        <Button kind="main" label={t('gateUnits.pair')} onPress={submitCode} />
      </Card>
      <Button kind="plain" label={t('common.back')} onPress={goBack} />
    </AuthPage>
  );
}

function Intercom({ pairing }: { pairing: Pairing }) {
  const t = useText();
  const styles = useStyles();
  const [callId, setCallId] = useState<string>();
  const clearCall = useCallback(() => setCallId(undefined), []);
  const { runAction: startCall, isPending } = useAction(async () =>
    setCallId((await requestAsGateUnit(pairing, gateUnitRoutes.startCall, {})).id),
  );

  function hangUpCall(id: string): void {
    clearCall();
    // If the request fails, the server times the call out.
    requestAsGateUnit(pairing, gateUnitRoutes.hangUp, { callId: id }).catch(() => {});
  }

  if (callId) {
    return (
      <SafeAreaView role="main" style={styles.page}>
        <CallView
          call={{ id: callId, kind: 'video', peerName: t('gateUnits.operator'), isOutgoing: true }}
          requestAccess={() => requestAsGateUnit(pairing, gateUnitRoutes.requestAccess, { callId })}
          onHangUp={() => hangUpCall(callId)}
          onDismiss={clearCall}
        />
      </SafeAreaView>
    );
  }
  return (
    <AuthPage subtitle={pairing.postName}>
      <Touchable
        aria-label={t('gateUnits.call')}
        disabled={isPending}
        onPress={() => startCall()}
        style={styles.callButton}
      >
        <Icon name="videocam" size="empty" colour="onAction" />
        <Text variant="title" colour="onAction" centered>
          {t('gateUnits.call')}
        </Text>
      </Touchable>
      <Text centered>{t('gateUnits.callHint')}</Text>
    </AuthPage>
  );
}

export function GateUnitScreen() {
  const pairing = usePairing();
  if (pairing === undefined) return null;
  return pairing ? <Intercom pairing={pairing} /> : <PairingForm />;
}

const useStyles = themed((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  callButton: {
    width: CALL_BUTTON_SIZE,
    height: CALL_BUTTON_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    borderRadius: radius.round,
    backgroundColor: colours.action,
  },
}));
