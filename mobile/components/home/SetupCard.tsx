import { setupRoutes } from '@watchround/core/routes/setup';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Timeline } from '@/components/ui/Timeline';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

const setupSteps = [
  { id: 'hasPost', path: '/posts/new' },
  { id: 'hasStaff', path: '/people' },
  { id: 'hasShift', path: '/shifts/new' },
  { id: 'hasRoute', path: '/routes/new' },
] as const;

/** Tells a new company's admin the next step. Hidden once all steps are complete. */
export function SetupCard() {
  const t = useText();
  const status = useRead(setupRoutes.getStatus, {}).data;
  const nextStep = status && setupSteps.find((step) => !status[step.id]);
  if (!nextStep) return null;
  return (
    <Card title={t('home.setup.title')}>
      <Timeline
        steps={setupSteps.map(({ id }) => ({
          id,
          title: t(`home.setup.${id}`),
          icon: status[id] ? 'check-circle' : 'radio-button-unchecked',
          isCurrent: id === nextStep.id,
        }))}
      />
      <Button
        kind="filled"
        icon="arrow-forward"
        label={t(`home.setup.${nextStep.id}`)}
        onPress={() => router.push(nextStep.path)}
      />
    </Card>
  );
}
