import { admins } from '@watchround/core/roles';
import { creditRoutes } from '@watchround/core/routes/credit';
import { memberRoutes, type StaffRecord } from '@watchround/core/routes/members';
import { router } from 'expo-router';
import { CallButtons } from '@/components/calls/CallButtons';
import { ProfileCodeCard } from '@/components/profiles/ProfileCodeCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Pill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { AccessCard } from './AccessCard';
import { EmploymentCard } from './EmploymentCard';
import { FacePhotosCard } from './FacePhotosCard';
import { SubmissionReviewCard } from './SubmissionReviewCard';

function MemberCard({ member }: { member: StaffRecord }) {
  const t = useText();
  const score = useRead(creditRoutes.score, { memberId: member.id }).data?.score;
  const formatConsent = (consent: boolean | null) => t(`consent.answer.${consent}`);
  return (
    <Card title={member.name} accessory={<Pill label={t(`people.status.${member.status}`)} />}>
      {!member.hasAccount && <StatusRow icon="no-accounts" text={t('archive.notSignedIn')} />}
      <DetailRow label={t('people.role')} value={t(`people.role.${member.role}`)} />
      <DetailRow label={t('people.phone')} value={member.phone} />
      <DetailRow label={t('people.email')} value={member.email} />
      <DetailRow label={t('consent.faceChecks')} value={formatConsent(member.faceConsent)} />
      <DetailRow label={t('consent.tracking')} value={formatConsent(member.trackConsent)} />
      <DetailRow
        label={t('credit.score')}
        value={score}
        onPress={() => router.push(`/record/${member.id}`)}
      />
      {member.hasAccount && <CallButtons memberId={member.id} />}
    </Card>
  );
}

export function MemberScreen({ memberId }: { memberId: string }) {
  const t = useText();
  const isAdmin = useHasRole(admins);
  return (
    <Screen
      title={t('people.member')}
      footer={
        isAdmin && (
          <Button
            kind="main"
            icon="edit"
            label={t('archive.edit')}
            onPress={() => router.push(`/people/${memberId}/edit`)}
          />
        )
      }
    >
      <QueryView query={useRead(memberRoutes.get, { memberId })}>
        {(member) => (
          <>
            <MemberCard member={member} />
            {isAdmin && <SubmissionReviewCard memberId={memberId} />}
            <EmploymentCard record={member} />
            {isAdmin && <FacePhotosCard member={member} />}
            {isAdmin && member.status === 'active' && <ProfileCodeCard memberId={memberId} />}
            {isAdmin && <AccessCard member={member} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
