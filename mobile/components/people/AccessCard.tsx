import type { Role } from '@watchround/core/roles';
import { memberRoutes, type StaffRecord } from '@watchround/core/routes/members';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Layout';
import { useAction } from '@/lib/hooks/useAction';
import { useDialog } from '@/lib/hooks/useDialog';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ask } from '@/lib/stores/questionStore';
import { InviteDialog } from './InviteDialog';
import { useRoleOptions } from './useRoleOptions';

export function AccessCard({ member }: { member: StaffRecord }) {
  const t = useText();
  const roleOptions = useRoleOptions();
  const inviteDialog = useDialog();
  const setRole = useWrite(memberRoutes.setRole, 'common.saved');
  const removeMember = useWrite(memberRoutes.remove, 'common.saved');
  const { id: memberId, name } = member;
  const isActive = member.status === 'active';
  const inviteLabel = member.hasAccount ? 'people.reinvite' : 'archive.inviteToApp';

  const confirmRole = useAction(async (role: Role) => {
    const text = t('people.changeRoleText', { name, role: t(`people.role.${role}`) });
    if (
      role !== member.role &&
      (await ask({ title: t('people.changeRole'), text, yes: t('people.changeRole') }))
    )
      await setRole({ memberId, role });
  }).runAction;

  return (
    <Card title={t('people.access')}>
      {isActive && (
        <Chips
          label={t('people.role')}
          options={roleOptions}
          value={member.role}
          onChange={confirmRole}
        />
      )}
      <Row wrap>
        <Button
          grow
          icon="vpn-key"
          label={t(isActive ? inviteLabel : 'people.rehire')}
          onPress={inviteDialog.open}
        />
        {isActive && (
          <ConfirmButton
            grow
            icon="person-remove"
            label={t('people.markLeft')}
            question={{ text: t('people.markLeftText', { name }) }}
            onConfirm={() => removeMember({ memberId })}
          />
        )}
      </Row>
      {inviteDialog.isOpen && <InviteDialog member={member} onClose={inviteDialog.close} />}
    </Card>
  );
}
