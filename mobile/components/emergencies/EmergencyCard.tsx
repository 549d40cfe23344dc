import {
  formatLevel,
  levelNumerals,
  type EmergencySummary,
  type ResponderState,
} from '@watchround/core/routes/emergencies';
import type { Translate } from '@watchround/core/translate';
import { TimerCard } from '@/components/ui/HeroCard';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

export const levelOptions = levelNumerals.map((label, index) => ({ value: index + 1, label }));

export const responderStateStyles: Record<ResponderState, StateLook> = {
  called: { text: 'emergencies.state.called', icon: 'ring-volume', tone: 'danger' },
  accepted: { text: 'emergencies.state.accepted', icon: 'check', tone: 'outline' },
  en_route: { text: 'emergencies.state.en_route', icon: 'directions-run', tone: 'outline' },
  on_scene: { text: 'emergencies.state.on_scene', icon: 'place', tone: 'solid' },
  declined: { text: 'emergencies.state.declined', icon: 'close', tone: 'quiet' },
  released: { text: 'emergencies.state.released', icon: 'logout', tone: 'quiet' },
};

export const getEmergencyName = (t: Translate, { isDrill, category }: EmergencySummary): string =>
  t(isDrill ? 'emergencies.drillName' : 'emergencies.name', { category });
const getLevelLabel = (t: Translate, { level }: EmergencySummary): string =>
  t('emergencies.levelValue', { level: formatLevel(level) });

export function EmergencyCard({
  emergency,
  ...selection
}: SelectionProps & { emergency: EmergencySummary }) {
  const t = useText();
  const formats = useFormats();
  return (
    <ListCard
      title={getEmergencyName(t, emergency)}
      details={[emergency.postName, emergency.commanderName, formats.dateTime(emergency.startedAt)]}
      accessory={
        <Pill
          tone={emergency.resolvedAt ? 'quiet' : 'danger'}
          label={getLevelLabel(t, emergency)}
        />
      }
      {...selection}
    />
  );
}

export function EmergencyTimerCard({ emergency }: { emergency: EmergencySummary }) {
  const t = useText();
  const captionParts = [
    getEmergencyName(t, emergency),
    getLevelLabel(t, emergency),
    emergency.resolvedAt && t('emergencies.resolved'),
  ];
  const detailParts = [
    emergency.postName,
    t('emergencies.commanderName', { name: emergency.commanderName }),
  ];
  return (
    <TimerCard
      caption={captionParts.filter(Boolean).join(' · ')}
      detail={detailParts.filter(Boolean).join(' · ')}
      startedAt={emergency.startedAt}
      endedAt={emergency.resolvedAt}
    />
  );
}
