import { admins, overseers } from '@watchround/core/roles';
import { inspectionRoutes, type Inspection } from '@watchround/core/routes/inspections';
import { router } from 'expo-router';
import { useState } from 'react';
import { StatisticsButton } from '@/components/office/StatisticsButton';
import { PostFilter } from '@/components/posts/PostFilter';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { InspectionCard } from './InspectionCard';
import { InspectionScreen } from './InspectionScreen';

function AdminButtons() {
  const t = useText();
  return (
    <>
      <Row>
        <Button
          grow
          icon="casino"
          label={t('draws.title')}
          onPress={() => router.push('/inspections/draws')}
        />
        <Button
          grow
          label={t('inspections.checklists')}
          onPress={() => router.push('/inspections/checklists')}
        />
      </Row>
      <Button
        kind="main"
        icon="add"
        label={t('inspections.new')}
        onPress={() => router.push('/inspections/new')}
      />
    </>
  );
}

export function InspectionsScreen() {
  const t = useText();
  const isAdmin = useHasRole(admins);
  const [finished, setFinished] = useState(false);
  const [postId, setPostId] = useState<string>();
  const visibleInspections = usePages(inspectionRoutes.list, { finished, postId });
  const assignedInspections = useRead(inspectionRoutes.listAssigned, {});
  // The assigned list is prefetched, so it opens offline.
  const showsAssigned = !finished && !isAdmin;
  return (
    <ListDetailScreen<Inspection>
      title={t('inspections.title')}
      basePath="/inspections"
      actions={useHasRole(overseers) && <StatisticsButton basePath="/inspections" />}
      tabs={
        <TopTabs
          label={t('common.state')}
          value={finished}
          onChange={setFinished}
          options={[
            { value: false, label: t('inspections.state.planned') },
            { value: true, label: t('inspections.tab.finished') },
          ]}
        />
      }
      header={!showsAssigned && <PostFilter value={postId} onChange={setPostId} />}
      query={showsAssigned ? assignedInspections : visibleInspections}
      empty={{
        icon: 'checklist',
        title: t('inspections.empty'),
        hint: t(isAdmin ? 'inspections.emptyHintAdmin' : 'inspections.emptyHint'),
      }}
      renderItem={(inspection, selection) => (
        <InspectionCard inspection={inspection} {...selection} />
      )}
      renderDetail={(id) => <InspectionScreen inspectionId={id} />}
      footer={isAdmin && <AdminButtons />}
    />
  );
}
