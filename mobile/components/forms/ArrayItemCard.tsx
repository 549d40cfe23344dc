import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useText } from '@/lib/hooks/useText';

interface Props {
  canRemove: boolean;
  onRemove(): void;
  children: ReactNode;
}

/** The fields of one element of a `useFieldArray`. */
export function ArrayItemCard({ canRemove, onRemove, children }: Props) {
  const t = useText();
  return (
    <Card>
      {children}
      {canRemove && (
        <Row>
          <Button kind="plain" icon="delete" label={t('common.remove')} onPress={onRemove} />
        </Row>
      )}
    </Card>
  );
}
