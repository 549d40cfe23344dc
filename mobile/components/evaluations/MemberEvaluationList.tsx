import { formatMonth } from '@watchround/core/calendar';
import { evaluationRoutes } from '@watchround/core/routes/evaluations';
import { router } from 'expo-router';
import { List } from '@/components/ui/List';
import { usePages } from '@/lib/hooks/useRead';
import { useLanguage, useText } from '@/lib/hooks/useText';
import { EvaluationCard } from './EvaluationCard';

export function MemberEvaluationList({ memberId }: { memberId: string }) {
  const t = useText();
  const language = useLanguage();
  return (
    <List
      query={usePages(evaluationRoutes.listForMember, { memberId })}
      empty={{
        icon: 'leaderboard',
        title: t('evaluations.empty'),
        hint: t('evaluations.memberEmptyHint'),
      }}
      renderItem={(evaluation) => (
        <EvaluationCard
          title={formatMonth(evaluation.month, language)}
          evaluation={evaluation}
          onPress={() => router.push(`/record/evaluations/${evaluation.id}`)}
        />
      )}
    />
  );
}
