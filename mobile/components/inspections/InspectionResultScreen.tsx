import type { Output } from '@watchround/core/route';
import { inspectionReport, inspectionRoutes } from '@watchround/core/routes/inspections';
import { plusDays } from '@watchround/core/time';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { LivePositionRow } from '@/components/device/PositionRow';
import { SelectField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormScreen } from '@/components/forms/FormScreen';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { StatusRow } from '@/components/ui/StatusRow';
import { services } from '@/lib/appServices';
import { useToday } from '@/lib/hooks/useNow';
import { usePermission } from '@/lib/hooks/usePermission';
import { useRead } from '@/lib/hooks/useRead';
import { useDraftForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { queueInspectionResult } from '@/lib/services/inspections';
import { announceSuccess } from '@/lib/services/outcome';
import { goBack } from '@/lib/utils/navigation';
import { AnswerCard } from './AnswerCard';
import { InspectionScreen } from './InspectionScreen';

const DEFAULT_DAYS_TO_FIX = 7;

type Assignment = Output<typeof inspectionRoutes.listAssigned>[number];
type Report = z.output<typeof inspectionReport>;

function ResultForm({ assignment }: { assignment: Assignment }) {
  const t = useText();
  const { state, requestPermission } = usePermission(services.position.permission);
  const { form, clearDraft } = useDraftForm(`inspection/${assignment.id}`, inspectionReport, {
    answers: assignment.items.map(() => ({ finding: '', photoIds: [] })),
    ownerId: null,
    dueOn: plusDays(useToday(), DEFAULT_DAYS_TO_FIX),
  });
  const { control } = form;
  const results = useWatch({
    control,
    name: 'answers',
    compute: (answers) => answers.map(({ result }) => result),
  });

  async function submitResult(report: Report): Promise<void> {
    await queueInspectionResult(assignment, report);
    await clearDraft();
    announceSuccess(t('inspections.saved'));
    goBack();
  }

  return (
    <FormScreen
      hasDraft
      title={assignment.postName}
      form={form}
      submitIcon="send"
      submitLabel={t('inspections.submit')}
      onSubmit={submitResult}
    >
      {state === 'granted' ? (
        <LivePositionRow />
      ) : (
        <StatusRow icon="location-off" text={t('inspections.noPosition')}>
          <IconButton
            icon="my-location"
            label={t('inspections.allowPosition')}
            onPress={requestPermission}
          />
        </StatusRow>
      )}
      {assignment.items.map((item, index) => (
        <AnswerCard key={index} control={control} item={item} index={index} />
      ))}
      {results.every((result) => result === 'not_applicable') && (
        <StatusRow isError icon="error" text={t('inspections.nothingApplies')} />
      )}
      {results.includes('fail') && (
        <Card title={t(assignment.parentId ? 'inspections.recheck' : 'inspections.failedItems')}>
          {!assignment.parentId && (
            <SelectField
              control={control}
              name="ownerId"
              label={t('issues.ownerQuestion')}
              placeholder={t('inspections.anySupervisor')}
              options={assignment.ownerOptions.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )}
          <DateTimeField
            control={control}
            name="dueOn"
            mode="date"
            label={t('tasks.dueQuestion')}
          />
        </Card>
      )}
    </FormScreen>
  );
}

/** Shows the inspection itself unless it is assigned to the signed-in member. */
export function InspectionResultScreen({ inspectionId }: { inspectionId: string }) {
  const t = useText();
  return (
    <QueryScreen
      title={t('inspections.inspection')}
      query={useRead(inspectionRoutes.listAssigned, {})}
    >
      {(assignments) => {
        const assignment = assignments.find(({ id }) => id === inspectionId);
        return assignment ? (
          <ResultForm assignment={assignment} />
        ) : (
          <InspectionScreen inspectionId={inspectionId} />
        );
      }}
    </QueryScreen>
  );
}
