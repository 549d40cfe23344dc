import { formatMonth, getMonth, getNextMonth, getPreviousMonth } from '@watchround/core/calendar';
import { day } from '@watchround/core/fields';
import { admins } from '@watchround/core/roles';
import { evaluationRoutes } from '@watchround/core/routes/evaluations';
import { useState } from 'react';
import { FieldRow } from '@/components/office/FieldRow';
import { StatisticsButton } from '@/components/office/StatisticsButton';
import { PostFilter } from '@/components/posts/PostFilter';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { SearchInput } from '@/components/ui/SearchInput';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { useHasRole } from '@/lib/hooks/useMe';
import { useToday } from '@/lib/hooks/useNow';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useLanguage, useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { EvaluationCard } from './EvaluationCard';
import { EvaluationScreen } from './EvaluationScreen';

function MonthStepper({ month, onChange }: { month: string; onChange(month: string): void }) {
  const t = useText();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('evaluations.previousMonth')}
        onPress={() => onChange(getPreviousMonth(month))}
      />
      <Text variant="heading" centered grow>
        {formatMonth(month, useLanguage())}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('evaluations.nextMonth')}
        disabled={getNextMonth(month) > useToday()}
        onPress={() => onChange(getNextMonth(month))}
      />
    </Row>
  );
}

function MonthActions({ month }: { month: string }) {
  const t = useText();
  const isAdmin = useHasRole(admins);
  const hasEnded = getNextMonth(month) <= useToday();
  const status = useRead(evaluationRoutes.getMonthStatus, { month }).data;
  const calculateMonth = useWrite(evaluationRoutes.calculate, 'evaluations.calculated');
  const publishMonth = useWrite(evaluationRoutes.publish, 'evaluations.published');
  const grantRewards = useWrite(evaluationRoutes.grantRewards, 'evaluations.reward.granted');
  if (!status) return null;
  const publishLabel = t('evaluations.publish');
  const grantLabel = t('evaluations.grantAll', { count: status.proposedCount });

  if (status.publishedAt)
    return isAdmin && status.proposedCount > 0 ? (
      <ConfirmButton
        kind="main"
        icon="military-tech"
        label={grantLabel}
        question={{ text: t('evaluations.grantAllText'), yes: t('common.continue') }}
        onConfirm={() => grantRewards({ month })}
      />
    ) : (
      <StatusRow icon="lock" text={t('evaluations.frozen')} />
    );
  const canPublish = isAdmin && hasEnded && status.count > 0;
  return (
    <>
      <Button
        kind={canPublish ? 'outlined' : 'main'}
        icon="calculate"
        label={t('evaluations.calculate')}
        onPress={() => calculateMonth({ month })}
      />
      {canPublish && (
        <ConfirmButton
          kind="main"
          icon="publish"
          label={publishLabel}
          question={{ text: t('evaluations.publishText') }}
          onConfirm={() => publishMonth({ month })}
        />
      )}
    </>
  );
}

/** Opens on the month of the day `month`, or else on last month. */
export function EvaluationsScreen(props: { month?: string }) {
  const t = useText();
  const lastMonth = getPreviousMonth(getMonth(useToday()));
  const [month, setMonth] = useState(getMonth(day.catch(lastMonth).parse(props.month)));
  const [search, setSearch] = useState('');
  const [postId, setPostId] = useState<string>();
  return (
    <ListDetailScreen
      title={t('evaluations.title')}
      basePath="/evaluations"
      actions={<StatisticsButton basePath="/evaluations" />}
      header={
        <>
          <MonthStepper month={month} onChange={setMonth} />
          <FieldRow>
            <SearchInput label={t('people.search')} onSearch={setSearch} />
            <PostFilter value={postId} onChange={setPostId} />
          </FieldRow>
        </>
      }
      query={usePages(evaluationRoutes.list, { month, search, postId })}
      empty={{
        icon: 'leaderboard',
        title: t('evaluations.empty'),
        hint: t('evaluations.emptyHint'),
      }}
      renderItem={(evaluation, selection) => (
        <EvaluationCard title={evaluation.memberName} evaluation={evaluation} {...selection} />
      )}
      renderDetail={(id) => <EvaluationScreen evaluationId={id} />}
      footer={<MonthActions month={month} />}
    />
  );
}
