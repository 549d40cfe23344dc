import { authRoutes } from '@watchround/core/routes/auth';
import { GateUnitLink } from '@/components/gate/GateUnitLink';
import { Card } from '@/components/ui/Card';
import { services } from '@/lib/appServices';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { saveSession, useSession } from '@/lib/stores/sessionStore';
import { AuthPage } from './AuthPage';
import { ContactVerificationForm } from './ContactVerificationForm';
import { ServerAddressRow } from './ServerAddressRow';

export function SignInScreen() {
  const t = useText();
  const verifyCode = useWrite(authRoutes.verify);
  const serverUrl = useSession((session) => session.serverUrl) ?? services.serverUrl;
  return (
    <AuthPage subtitle={t('auth.tagline')}>
      {!!serverUrl && (
        <Card key={serverUrl}>
          <ContactVerificationForm
            submitLabel={t('auth.signIn')}
            onSubmit={async (credentials) => saveSession({ tokens: await verifyCode(credentials) })}
          />
        </Card>
      )}
      <ServerAddressRow serverUrl={serverUrl} />
      {!!serverUrl && <GateUnitLink />}
    </AuthPage>
  );
}
