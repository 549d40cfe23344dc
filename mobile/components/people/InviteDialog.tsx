import type { Output } from '@watchround/core/route';
import { inviteRoutes } from '@watchround/core/routes/invites';
import type { StaffRecord } from '@watchround/core/routes/members';
import { useState } from 'react';
import { ChipsField } from '@/components/forms/ChoiceField';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { CopyButton } from '@/components/ui/CopyButton';
import { Dialog } from '@/components/ui/Dialog';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { submitForm, useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { useRoleOptions } from './useRoleOptions';

type Invite = Output<typeof inviteRoutes.create>;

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
    <CopyButton grow kind="filled" text={invite.code} />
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
