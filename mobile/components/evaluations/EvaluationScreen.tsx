import { formatMonth } from '@watchround/core/calendar';
import { overseers } from '@watchround/core/roles';
import { evaluationRoutes, type Evaluation } from '@watchround/core/routes/evaluations';
import { MAX_RATING, type EvaluationRates } from '@watchround/core/rules/evaluation';
import { evaluationFactors, type EvaluationWeights } from '@watchround/core/rules/scoring';
import { ChipsField } from '@/components/forms/ChoiceField';
import { FormDialog } from '@/components/forms/FormDialog';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { TextField } from '@/components/forms/TextField';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BarChart } from '@/components/ui/Charts';
import { HeroCard } from '@/components/ui/HeroCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Caption, Text } from '@/components/ui/Text';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole, useMe } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useLanguage, useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

const ratingOptions = Array.from({ length: MAX_RATING }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

function RatingDialog({ evaluationId, onClose }: { evaluationId: string; onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(evaluationRoutes.rate.input, { evaluationId, comment: '' });
  return (
    <FormDialog
      title={t('evaluations.factor.rating')}
      form={form}
      onSubmit={useWrite(evaluationRoutes.rate, 'common.saved')}
      onClose={onClose}
    >
      <ChipsField
        control={form.control}
        name="rating"
        label={t('evaluations.ratingQuestion')}
        options={ratingOptions}
      />
      <TextField control={form.control} name="comment" label={t('evaluations.comment')} multiline />
    </FormDialog>
  );
}

function ReviewerButtons({
  evaluation: { id: evaluationId, publishedAt, reward },
}: {
  evaluation: Evaluation;
}) {
  const t = useText();
  const dialog = useDialog();
  const decideReward = useWrite(evaluationRoutes.decideReward, 'approvals.decided');
  return (
    <>
      {!publishedAt && (
        <Button kind="main" icon="star" label={t('evaluations.rate')} onPress={dialog.open} />
      )}
      {dialog.isOpen && <RatingDialog evaluationId={evaluationId} onClose={dialog.close} />}
      {reward === 'proposed' && (
        <>
          <Button
            icon="close"
            label={t('evaluations.decline')}
            onPress={() => decideReward({ evaluationId, decision: 'declined' })}
          />
          <Button
            kind="main"
            icon="military-tech"
            label={t('evaluations.grant')}
            onPress={() => decideReward({ evaluationId, decision: 'granted' })}
          />
        </>
      )}
    </>
  );
}

function RatesCard({ rates, weights }: { rates: EvaluationRates; weights: EvaluationWeights }) {
  const t = useText();
  const formats = useFormats();
  const bars = evaluationFactors.map((factor) => ({
    label: `${t(`evaluations.factor.${factor}`)} × ${weights[factor]}%`,
    value: rates[factor] ?? 0,
    valueLabel: rates[factor] === null ? t('office.noData') : formats.percent(rates[factor], 1),
  }));
  return (
    <Card>
      <BarChart bars={bars} maxValue={1} />
      <Caption>{t('evaluations.missingHint')}</Caption>
    </Card>
  );
}

export function EvaluationScreen({ evaluationId }: { evaluationId: string }) {
  const t = useText();
  const me = useMe();
  const language = useLanguage();
  const query = useRead(evaluationRoutes.get, { evaluationId });
  const addComment = useWrite(evaluationRoutes.addComment, 'common.saved');
  const isReviewer = useHasRole(overseers) && query.data?.memberId !== me.id;
  return (
    <Screen
      title={t('evaluations.evaluation')}
      footer={isReviewer && query.data && <ReviewerButtons evaluation={query.data} />}
    >
      <QueryView query={query}>
        {({ memberName, month, total, rank, publishedAt, rates, weights, history }) => (
          <>
            <HeroCard
              caption={`${memberName} · ${formatMonth(month, language)}`}
              detail={`${t('evaluations.rankNumber', { rank })} · ${t(publishedAt ? 'evaluations.published' : 'evaluations.draft')}`}
            >
              <Text variant="timer" colour="onBand">
                {total ?? '–'}
              </Text>
            </HeroCard>
            <RatesCard rates={rates} weights={weights} />
            <HistoryCard entries={history}>
              <ReasonButton
                icon="comment"
                label={t('evaluations.addComment')}
                question={t('evaluations.comment')}
                onSubmit={(comment) => addComment({ evaluationId, comment })}
              />
            </HistoryCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
