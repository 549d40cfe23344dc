import { inspectionReport } from '@watchround/core/routes/inspections';
import {
  itemResults,
  MAX_FINDING_PHOTOS,
  type InspectionItem,
} from '@watchround/core/rules/inspection';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { FieldError } from '@/components/forms/Field';
import { PhotosField } from '@/components/forms/PhotosField';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';
import { useText } from '@/lib/hooks/useText';

interface Props {
  control: Control<z.input<typeof inspectionReport>, unknown, z.output<typeof inspectionReport>>;
  item: InspectionItem;
  index: number;
}

/** A passed item keeps its height, so that the next item does not move under the thumb. */
export function AnswerCard({ control, item, index }: Props) {
  const t = useText();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = `answers.${index}` as const;
  const { finding, photoIds } = useWatch({ control, name });
  const { field, fieldState } = useController({ control, name: `${name}.result` });
  const label = `${index + 1}. ${item.title}`;
  const showsFinding = isExpanded || field.value === 'fail' || !!finding || !!photoIds?.length;
  return (
    <Card>
      <Row>
        <Column gap="none" grow>
          <Text variant="strong">{label}</Text>
          {item.isCritical && <Caption>{t('inspections.criticalHint')}</Caption>}
        </Column>
        <IconButton
          icon="add-comment"
          label={t('inspections.addFinding')}
          disabled={showsFinding}
          onPress={() => setIsExpanded(true)}
        />
      </Row>
      <Chips
        label={label}
        options={itemResults.map((value) => ({ value, label: t(`inspections.result.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      {showsFinding && (
        <>
          <TextField
            control={control}
            name={`${name}.finding`}
            label={t('inspections.findingFor', { number: index + 1 })}
            multiline
          />
          <PhotosField
            control={control}
            name={`${name}.photoIds`}
            label={t('media.photos')}
            maxCount={MAX_FINDING_PHOTOS}
          />
        </>
      )}
    </Card>
  );
}
