import { overseers } from '@watchround/core/roles';
import { creditRoutes, getCreditEventLink } from '@watchround/core/routes/credit';
import { memberRoutes } from '@watchround/core/routes/members';
import { BASE_SCORE, MAX_SCORE } from '@watchround/core/rules/credit';
import { router } from 'expo-router';
import { useState } from 'react';
import { MemberEvaluationList } from '@/components/evaluations/MemberEvaluationList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LineChart } from '@/components/ui/Charts';
import { HeroCard } from '@/components/ui/HeroCard';
import { HeaderButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopTabs } from '@/components/ui/TopTabs';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole, useMe } from '@/lib/hooks/useMe';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { CreditEventCard } from './CreditEventCard';
import { ScoringRulesButton } from './ScoringRulesScreen';

const CHART_MARGIN = 5;

function ScoreSummary({ memberId }: { memberId: string }) {
  const t = useText();
  const formats = useFormats();
  const trend = useRead(creditRoutes.getTrend, { memberId }).data;
  if (!trend) return null;
  const scores = trend.map(({ score }) => score);
  return (
    <>
      <HeroCard
        caption={t('credit.score')}
        detail={t('credit.scale', { base: BASE_SCORE, max: MAX_SCORE })}
      >
        <Text variant="timer" colour="onBand" testID="credit-score">
          {scores.at(-1)}
        </Text>
      </HeroCard>
      <Card title={t('credit.trend')}>
        <LineChart
          labels={trend.map(({ day }) => formats.shortDay(day))}
          series={[{ name: t('credit.score'), values: scores }]}
          includeValues={[BASE_SCORE - CHART_MARGIN, BASE_SCORE + CHART_MARGIN]}
        />
      </Card>
    </>
  );
}

function Ledger({ memberId }: { memberId: string }) {
  const t = useText();
  return (
    <List
      query={usePages(creditRoutes.ledger, { memberId })}
      header={<ScoreSummary memberId={memberId} />}
      empty={{ icon: 'workspace-premium', title: t('credit.empty'), hint: t('credit.emptyHint') }}
      renderItem={(event) => (
        <CreditEventCard event={event} onPress={() => router.push(getCreditEventLink(event.id))} />
      )}
    />
  );
}

/** The credit record of `memberId`, or of the signed-in member. */
export function RecordScreen(props: { memberId?: string }) {
  const t = useText();
  const me = useMe();
  const memberId = props.memberId ?? me.id;
  const colleague = useRead(memberRoutes.colleague, memberId === me.id ? null : { memberId }).data;
  const [tab, setTab] = useState('credit');
  return (
    <Screen
      title={colleague?.name ?? t('credit.myRecord')}
      layout="fill"
      actions={
        <>
          <HeaderButton
            icon="rate-review"
            label={t('feedback.title')}
            onPress={() => router.push('/feedback')}
          />
          <ScoringRulesButton />
        </>
      }
      tabs={
        <TopTabs
          label={t('credit.myRecord')}
          value={tab}
          onChange={setTab}
          options={[
            { value: 'credit', label: t('credit.score') },
            { value: 'evaluations', label: t('evaluations.title') },
          ]}
        />
      }
      footer={
        useHasRole(overseers) &&
        colleague && (
          <Button
            kind="main"
            icon="military-tech"
            label={t('credit.issue')}
            onPress={() => router.push(`/rewards/new?memberIds=${memberId}`)}
          />
        )
      }
    >
      {tab === 'credit' ? (
        <Ledger memberId={memberId} />
      ) : (
        <MemberEvaluationList memberId={memberId} />
      )}
    </Screen>
  );
}
