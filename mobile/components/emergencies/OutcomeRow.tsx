import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';

interface Props {
  label: string;
  hint?: string;
  isSuccess: boolean;
}

/** Replaces a checkbox once the emergency is resolved, because a disabled one is too faint to read. */
export function OutcomeRow({ label, hint, isSuccess }: Props) {
  return (
    <Row>
      {isSuccess ? (
        <Icon name="check-circle" size="action" />
      ) : (
        <Icon name="cancel" size="action" colour="danger" />
      )}
      <Column gap="none" grow>
        <Text>{label}</Text>
        {!!hint && <Caption>{hint}</Caption>}
      </Column>
    </Row>
  );
}
