import { setupRoutes } from '@watchround/core/routes/setup';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Timeline } from '@/components/ui/Timeline';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

const setupSteps = [
  { id: 'hasPost', path: '/posts/new', needsStaff: false },
  { id: 'hasStaff', path: '/people', needsStaff: true },
  { id: 'hasShift', path: '/shifts/new', needsStaff: true },
  { id: 'hasRoute', path: '/routes/new', needsStaff: false },
] as const;

/** Tells a new company's admin the next step. Hidden once all steps are complete. */
export function SetupCard() {
  const t = useText();
  const status = useRead(setupRoutes.getStatus, {}).data;
  const openSteps = setupSteps.filter((step) => status && !status[step.id]);
  if (!status || openSteps.length === 0) return null;
  // An invited person cannot be given a shift before they join, so the other steps come first.
  const isAwaitingStaff = status.hasOpenInvite && !status.hasStaff;
  const nextStep = openSteps.find((step) => !(isAwaitingStaff && step.needsStaff)) ?? openSteps[0]!;
  return (
    <Card title={t('home.setup.title')}>
      <Timeline
        steps={setupSteps.map(({ id }) => ({
          id,
          title: t(`home.setup.${id}`),
          detail: id === 'hasStaff' && isAwaitingStaff ? t('home.setup.awaitingStaff') : undefined,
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
