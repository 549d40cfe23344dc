import { memberRoutes } from '@watchround/core/routes/members';
import { languages, type Language } from '@watchround/core/translate';
import Constants from 'expo-constants';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { useAction } from '@/lib/hooks/useAction';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { saveConsent } from '@/lib/services/consent';
import { signOut } from '@/lib/services/lifecycle';
import { useOutboxItems } from '@/lib/services/outbox/queue';
import { ask } from '@/lib/stores/questionStore';
import { ConsentCard } from './Consent';
import { NotificationsCard } from './NotificationsCard';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen() {
  const t = useText();
  const me = useMe();
  const pendingCount = useOutboxItems((items) => items.length);
  const updateProfile = useWrite(memberRoutes.updateMe);
  const changeLanguage = useAction((language: Language) =>
    updateProfile({ name: me.name, language }),
  ).runAction;

  async function confirmSignOut(): Promise<void> {
    const text =
      pendingCount > 0
        ? t('settings.signOutPending', { count: pendingCount })
        : t('settings.signOutText');
    if (await ask({ title: t('settings.signOutTitle'), text, yes: t('settings.signOut') }))
      await signOut();
  }

  async function changeConsent(answers: Parameters<typeof saveConsent>[0]): Promise<void> {
    const deletesFacePhotos = me.faceConsent && !answers.faceConsent;
    if (
      deletesFacePhotos &&
      !(await ask({
        title: t('consent.withdrawTitle'),
        text: t('consent.withdrawText'),
        yes: t('consent.withdraw'),
      }))
    )
      return;
    await saveConsent(answers);
  }

  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />
      <Card title={t('settings.language')}>
        <Chips
          label={t('settings.language')}
          value={me.language}
          options={languages.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          onChange={changeLanguage}
        />
      </Card>
      <NotificationsCard />
      <ConsentCard
        answers={{ faceConsent: !!me.faceConsent, trackConsent: !!me.trackConsent }}
        onChange={changeConsent}
      />
      <Button icon="logout" label={t('settings.signOut')} onPress={confirmSignOut} />
      <Caption centered>Watchround {Constants.expoConfig?.version}</Caption>
    </Screen>
  );
}
