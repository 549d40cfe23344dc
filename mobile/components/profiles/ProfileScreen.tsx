import {
  profileRoutes,
  type PublicProfile,
  type ServiceRecord,
} from '@watchround/core/routes/profiles';
import { FeedbackDialog } from '@/components/feedback/FeedbackDialog';
import { PhotoTile } from '@/components/media/PhotoTile';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Grid, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { useDialog } from '@/lib/hooks/useDialog';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { mediaUri } from '@/lib/services/downloads';

function IdentityCard({ profile: { name, companyName, record } }: { profile: PublicProfile }) {
  const t = useText();
  return (
    <Card>
      <Row gap="gap">
        {record?.photo ? (
          <PhotoTile uri={mediaUri(record.photo)} />
        ) : (
          <Icon name="account-box" size="empty" colour="muted" />
        )}
        <Column gap="tight" grow>
          <Text variant="title">{name}</Text>
          <Text colour="muted">{companyName}</Text>
        </Column>
      </Row>
      {record ? (
        <Row wrap>
          <Pill tone="solid" icon="check" label={t('profiles.employed')} />
          <Pill
            tone={record.licenceStatus === 'expired' ? 'danger' : 'outline'}
            icon="badge"
            label={t(`licence.status.${record.licenceStatus}`)}
          />
        </Row>
      ) : (
        <StatusRow isError icon="person-off" text={t('profiles.left')} />
      )}
    </Card>
  );
}

function RecordTiles({ record }: { record: ServiceRecord }) {
  const t = useText();
  return (
    <>
      <Grid minColumnWidth={useIsDesktop() ? 300 : 140}>
        <StatTile icon="workspace-premium" value={record.score} label={t('credit.score')} />
        <StatTile icon="history" value={record.dutyYears} label={t('profiles.dutyYears')} />
      </Grid>
      <SectionTitle title={t('profiles.totals')} />
      <Grid minColumnWidth={140}>
        <StatTile icon="schedule" value={record.shiftCount} label={t('profiles.shiftCount')} />
        <StatTile
          icon="directions-walk"
          value={record.patrolCount}
          label={t('profiles.patrolCount')}
        />
        <StatTile icon="report" value={record.incidentCount} label={t('profiles.incidentCount')} />
        <StatTile
          icon="military-tech"
          value={record.rewardCount}
          label={t('profiles.rewardCount')}
        />
      </Grid>
    </>
  );
}

export function ProfileScreen({ profileCodeId }: { profileCodeId: string }) {
  const t = useText();
  const dialog = useDialog();
  const query = useRead(profileRoutes.get, { profileCodeId });
  const giveFeedback = useWrite(profileRoutes.giveFeedback, 'feedback.sent');
  return (
    <Screen
      title={t('profiles.single')}
      footer={
        query.data?.canGiveFeedback && (
          <Button kind="main" icon="rate-review" label={t('feedback.give')} onPress={dialog.open} />
        )
      }
    >
      <QueryView query={query}>
        {(profile) => (
          <>
            <IdentityCard profile={profile} />
            {profile.record && <RecordTiles record={profile.record} />}
            {dialog.isOpen && (
              <FeedbackDialog
                memberName={profile.name}
                onSubmit={(details) => giveFeedback({ ...details, profileCodeId })}
                onClose={dialog.close}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
