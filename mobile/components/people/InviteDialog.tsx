import { roles, type Role } from '@watchround/core/roles';
import type { Output } from '@watchround/core/route';
import { inviteRoutes } from '@watchround/core/routes/invites';
import type { StaffRecord } from '@watchround/core/routes/members';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { ChipsField } from '@/components/forms/ChoiceField';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Chips';
import { Dialog } from '@/components/ui/Dialog';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { submitForm, useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { announceSuccess } from '@/lib/services/outcome';

type Invite = Output<typeof inviteRoutes.create>;

export function useRoleOptions(): Option<Role>[] {
  const t = useText();
  const { isAssociation } = useMe().company;
  return roles
    .filter((role) => role !== 'editor' || isAssociation)
    .map((value) => ({ value, label: t(`people.role.${value}`) }));
}

function InviteCodeCard({ invite }: { invite: Invite }) {
  const t = useText();
  const formats = useFormats();
  return (
    <>
      <HeroCard
        caption={t('people.inviteCode')}
        detail={t('people.validUntil', { time: formats.dateTime(invite.expiresAt) })}
      >
        <Text variant="statistic" colour="onBand" selectable>
          {invite.code}
        </Text>
      </HeroCard>
      <Text>{t('people.inviteCodeHint', { name: invite.name })}</Text>
    </>
  );
}

/** With `member`, the invite joins an account to that existing record. */
export function InviteDialog({ member, onClose }: { member?: StaffRecord; onClose(): void }) {
  const t = useText();
  const roleOptions = useRoleOptions();
  const createInvite = useWrite(inviteRoutes.create);
  const form = useSchemaForm(inviteRoutes.create.input, {
    name: member?.name ?? '',
    role: member?.role ?? 'guard',
    memberId: member?.id,
  });
  const [invite, setInvite] = useState<Invite>();

  const mainButton = invite ? (
    <Button
      grow
      kind="filled"
      icon="content-copy"
      label={t('common.copy')}
      onPress={() => setStringAsync(invite.code).then(() => announceSuccess(t('common.copied')))}
    />
  ) : (
    <Button
      grow
      kind="filled"
      label={t('people.createCode')}
      onPress={() => submitForm(form, (values) => createInvite(values).then(setInvite))}
    />
  );

  return (
    <Dialog
      title={t('people.invite')}
      onClose={onClose}
      buttons={
        <>
          <Button grow label={t(invite ? 'common.done' : 'common.cancel')} onPress={onClose} />
          {mainButton}
        </>
      }
    >
      {invite && <InviteCodeCard invite={invite} />}
      {!invite && member && (
        <Text>
          {t(member.hasAccount ? 'people.reinviteText' : 'archive.inviteToAppText', {
            name: member.name,
          })}
        </Text>
      )}
      {!invite && !member && (
        <>
          <TextField control={form.control} name="name" label={t('people.name')} autoFocus />
          <ChipsField
            control={form.control}
            name="role"
            label={t('people.role')}
            options={roleOptions}
          />
        </>
      )}
      <FormError form={form} />
    </Dialog>
  );
}
