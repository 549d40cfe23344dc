import { admins } from '@watchround/core/roles';
import { creditRoutes } from '@watchround/core/routes/credit';
import { memberRoutes, type Member } from '@watchround/core/routes/members';
import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Pill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { AccessCard } from './AccessCard';
import { FacePhotosCard } from './FacePhotosCard';

function MemberCard({ member }: { member: Member }) {
  const t = useText();
  const formats = useFormats();
  const score = useRead(creditRoutes.score, { memberId: member.id }).data?.score;
  const formatConsent = (consent: boolean | null) => t(`consent.answer.${consent}`);
  return (
    <Card title={member.name} accessory={<Pill label={t(`people.status.${member.status}`)} />}>
      <DetailRow label={t('people.role')} value={t(`people.role.${member.role}`)} />
      <DetailRow label={t('people.phone')} value={member.phone} />
      <DetailRow label={t('people.email')} value={member.email} />
      <DetailRow label={t('people.hiredOn')} value={formats.day(member.hiredOn)} />
      <DetailRow label={t('consent.faceChecks')} value={formatConsent(member.faceConsent)} />
      <DetailRow label={t('consent.tracking')} value={formatConsent(member.trackConsent)} />
      <DetailRow
        label={t('credit.score')}
        value={score}
        onPress={() => router.push(`/record/${member.id}`)}
      />
    </Card>
  );
}

export function MemberScreen({ memberId }: { memberId: string }) {
  const t = useText();
  const isAdmin = useHasRole(admins);
  return (
    <Screen title={t('people.member')}>
      <QueryView query={useRead(memberRoutes.get, { memberId })}>
        {(member) => (
          <>
            <MemberCard member={member} />
            {isAdmin && <FacePhotosCard member={member} />}
            {isAdmin && <AccessCard member={member} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
