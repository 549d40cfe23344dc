import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from '@/components/forms/Field';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Input } from '@/components/ui/Input';
import { Column } from '@/components/ui/Layout';
import { Markdown } from '@/components/ui/Markdown';
import { useText } from '@/lib/hooks/useText';

const EDITOR_LINE_COUNT = 14;

export function MarkdownField<Values extends FieldValues, Parsed>(
  props: FieldProps<Values, Parsed>,
) {
  const t = useText();
  const [isPreview, setIsPreview] = useState(false);
  return (
    <Field {...props} hint={t('publications.bodyHint')}>
      {({ value, onChange, ref }, isInvalid) => (
        <Column gap="small">
          <Chips
            label={t('publications.editorMode')}
            value={isPreview}
            onChange={setIsPreview}
            options={[
              { value: false, label: t('publications.write') },
              { value: true, label: t('publications.preview') },
            ]}
          />
          {isPreview ? (
            <Card>
              <Markdown source={value || t('publications.nothingToPreview')} />
            </Card>
          ) : (
            <Input
              ref={ref}
              label={props.label}
              isInvalid={isInvalid}
              value={value}
              onChangeText={onChange}
              multiline
              numberOfLines={EDITOR_LINE_COUNT}
            />
          )}
        </Column>
      )}
    </Field>
  );
}
