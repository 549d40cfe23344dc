import {
  patrolRouteRoutes,
  type Checkpoint,
  type PatrolRoute,
} from '@watchround/core/routes/patrolRoutes';
import { acceptsMethod } from '@watchround/core/rules/checkpoint';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function CheckpointsCard({ route }: { route: PatrolRoute }) {
  const t = useText();
  const replaceCode = useWrite(patrolRouteRoutes.replaceCode, 'routes.codeReplaced');

  function toStep(checkpoint: Checkpoint, index: number): TimelineStep {
    const { id, name, method, instructions, questions } = checkpoint;
    const hasCode = acceptsMethod(checkpoint, 'qr');
    const details = [
      t(`routes.method.${method}`),
      checkpoint.isIndoor && t('routes.indoor'),
      checkpoint.requiresPhoto && t('routes.requiresPhoto'),
      questions.length > 0 && t('routes.questionCount', { count: questions.length }),
    ];
    return {
      id,
      title: `${index + 1}. ${name}`,
      icon: hasCode ? 'qr-code-2' : 'face',
      detail: details.filter(Boolean).join(' · '),
      isCurrent: true,
      content: (
        <>
          {!!instructions && <Text>{instructions}</Text>}
          {hasCode && (
            <Row>
              <ConfirmButton
                kind="plain"
                icon="autorenew"
                label={t('routes.replaceCode')}
                question={{
                  title: t('routes.replaceCodeOf', { name }),
                  text: t('routes.replaceCodeText'),
                }}
                onConfirm={() => replaceCode({ routeId: route.id, checkpointId: id })}
              />
            </Row>
          )}
        </>
      ),
    };
  }

  return (
    <Card title={t('routes.checkpoints')}>
      <Timeline steps={route.checkpoints.map(toStep)} />
    </Card>
  );
}
