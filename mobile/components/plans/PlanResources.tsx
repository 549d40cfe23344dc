import type { Plan } from '@watchround/core/routes/plans';
import { PhoneButton } from '@/components/alarms/PhoneButton';
import { PdfDialog } from '@/components/media/PdfDialog';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/lib/hooks/useDialog';
import { useText } from '@/lib/hooks/useText';
import { addTimelineNote } from '@/lib/services/emergencyResponse';

/** A plan's PDF and contacts. With `emergencyId`, each call is logged on that timeline. */
export function PlanResources({
  plan,
  emergencyId,
}: {
  plan: Pick<Plan, 'title' | 'file' | 'contacts'>;
  emergencyId?: string;
}) {
  const t = useText();
  const viewer = useDialog();
  const logCall = (serviceName: string) =>
    emergencyId &&
    addTimelineNote(emergencyId, { serviceName, note: '', photoIds: [], clipIds: [] });
  return (
    <>
      {plan.file && <Button icon="picture-as-pdf" label={t('plans.read')} onPress={viewer.open} />}
      {plan.contacts.map((contact, index) => (
        <PhoneButton key={index} contact={contact} onDial={() => logCall(contact.name)} />
      ))}
      {viewer.isOpen && plan.file && (
        <PdfDialog title={plan.title} attachment={plan.file} onClose={viewer.close} />
      )}
    </>
  );
}
