import { admins } from '@watchround/core/roles';
import { creditRoutes } from '@watchround/core/routes/credit';
import { BASE_SCORE, MAX_SCORE, MISSED_POINT_DELTA } from '@watchround/core/rules/credit';
import { automaticDeltaNames, evaluationFactors } from '@watchround/core/rules/scoring';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeaderButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { Caption, Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

export function ScoringRulesButton() {
  return (
    <HeaderButton
      icon="rule"
      label={useText()('scoring.title')}
      onPress={() => router.push('/record/rules')}
    />
  );
}

function RuleRow({ label, value }: { label: string; value: string }) {
  return (
    <Row>
      <Text grow>{label}</Text>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}

export function ScoringRulesScreen() {
  const t = useText();
  const { signed } = useFormats();
  return (
    <Screen
      title={t('scoring.title')}
      footer={
        useHasRole(admins) && (
          <Button
            kind="main"
            icon="edit"
            label={t('common.edit')}
            onPress={() => router.push('/rewards/rules')}
          />
        )
      }
    >
      <QueryView query={useRead(creditRoutes.getRules, {})}>
        {({ catalogue, deltas, weights, passMark, rewardMark }) => (
          <>
            <StatusRow
              icon="info"
              text={t('scoring.formula', { base: BASE_SCORE, max: MAX_SCORE })}
            />
            <Card title={t('scoring.catalogue')}>
              {catalogue.map(({ id, title, delta }) => (
                <RuleRow key={id} label={title} value={signed(delta)} />
              ))}
            </Card>
            <Card title={t('scoring.automatic')}>
              <RuleRow label={t('scoring.missedPoint')} value={signed(MISSED_POINT_DELTA)} />
              {automaticDeltaNames.map((name) => (
                <RuleRow
                  key={name}
                  label={t(`scoring.delta.${name}`)}
                  value={signed(deltas[name])}
                />
              ))}
              <RuleRow label={t('scoring.passMark')} value={`${passMark}%`} />
              <RuleRow label={t('scoring.rewardMark')} value={String(rewardMark)} />
            </Card>
            <Card title={t('scoring.weights')}>
              {evaluationFactors.map((factor) => (
                <RuleRow
                  key={factor}
                  label={t(`evaluations.factor.${factor}`)}
                  value={`${weights[factor]}%`}
                />
              ))}
              <Caption>{t('evaluations.missingHint')}</Caption>
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
