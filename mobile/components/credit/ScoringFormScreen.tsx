import { admins } from '@watchround/core/roles';
import { creditRoutes } from '@watchround/core/routes/credit';
import {
  automaticDeltaNames,
  evaluationFactors,
  MAX_CATALOGUE_ENTRIES,
  scoringRules,
  type ScoringRules,
} from '@watchround/core/rules/scoring';
import { useFieldArray } from 'react-hook-form';
import { ArrayItemCard } from '@/components/forms/ArrayItemCard';
import { FormScreen } from '@/components/forms/FormScreen';
import { NumberField, TextField } from '@/components/forms/TextField';
import { RoleGate } from '@/components/shell/RoleGate';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Layout';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { newId } from '@/lib/utils/ids';
import { goBack } from '@/lib/utils/navigation';

const MIN_FIELD_WIDTH = 260;

function ScoringForm({ rules }: { rules: ScoringRules }) {
  const t = useText();
  const updateRules = useWrite(creditRoutes.updateRules, 'common.saved');
  const form = useSchemaForm(scoringRules, rules);
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'catalogue' });
  return (
    <FormScreen
      title={t('scoring.title')}
      form={form}
      onSubmit={(values) => updateRules(values).then(goBack)}
    >
      <SectionTitle title={t('scoring.catalogue')} />
      {fields.map((field, index) => (
        <ArrayItemCard key={field.id} canRemove onRemove={() => remove(index)}>
          <Grid minColumnWidth={MIN_FIELD_WIDTH}>
            <TextField
              control={control}
              name={`catalogue.${index}.title`}
              label={t('scoring.entryTitle', { number: index + 1 })}
            />
            <NumberField
              control={control}
              name={`catalogue.${index}.delta`}
              label={t('scoring.entryPoints', { number: index + 1 })}
              isSigned
            />
          </Grid>
        </ArrayItemCard>
      ))}
      <Button
        icon="add"
        label={t('scoring.addEntry')}
        disabled={fields.length >= MAX_CATALOGUE_ENTRIES}
        onPress={() => append({ id: newId(), title: '', delta: 1 })}
      />
      <Card title={t('scoring.automatic')}>
        <Grid minColumnWidth={MIN_FIELD_WIDTH}>
          {automaticDeltaNames.map((name) => (
            <NumberField
              key={name}
              control={control}
              name={`deltas.${name}`}
              label={t(`scoring.delta.${name}`)}
              isSigned
            />
          ))}
          <NumberField control={control} name="passMark" label={t('scoring.passMark')} />
          <NumberField control={control} name="rewardMark" label={t('scoring.rewardMark')} />
        </Grid>
      </Card>
      <Card title={t('scoring.weights')}>
        <Grid minColumnWidth={MIN_FIELD_WIDTH}>
          {evaluationFactors.map((factor) => (
            <NumberField
              key={factor}
              control={control}
              name={`weights.${factor}`}
              label={t(`evaluations.factor.${factor}`)}
            />
          ))}
        </Grid>
      </Card>
    </FormScreen>
  );
}

export function ScoringFormScreen() {
  const t = useText();
  return (
    <RoleGate roles={admins}>
      <QueryScreen title={t('scoring.title')} query={useRead(creditRoutes.getRules, {})}>
        {(rules) => <ScoringForm rules={rules} />}
      </QueryScreen>
    </RoleGate>
  );
}
