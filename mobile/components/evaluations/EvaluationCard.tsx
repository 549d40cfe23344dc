import type { Evaluation } from '@watchround/core/routes/evaluations';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { useText } from '@/lib/hooks/useText';

export function EvaluationCard({
  title,
  evaluation,
  ...selection
}: SelectionProps & { title: string; evaluation: Evaluation }) {
  const t = useText();
  const { rank, postName, rates, reward, total, publishedAt } = evaluation;
  return (
    <ListCard
      title={title}
      details={[
        t('evaluations.rankNumber', { rank }),
        postName,
        !publishedAt && rates.rating === null && t('evaluations.unrated'),
        reward && t(`evaluations.reward.${reward}`),
      ]}
      accessory={
        <Pill
          tone={publishedAt ? 'solid' : 'outline'}
          label={String(total ?? t('office.noData'))}
        />
      }
      {...selection}
    />
  );
}
