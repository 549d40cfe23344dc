import { alarmRoutes, CHECK_CALL_GRACE_MS } from '@watchround/core/routes/alarms';
import { plus } from '@watchround/core/time';
import { router, usePathname } from 'expo-router';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native';
import { getEmergencyName } from '@/components/emergencies/EmergencyCard';
import { Button } from '@/components/ui/Button';
import { useAssignments } from '@/lib/hooks/useAssignments';
import { useFormats } from '@/lib/hooks/useFormats';
import { useAlarmStatus, useOwnAlarm } from '@/lib/hooks/useOwnAlarm';
import { useDueCheckCall, useRingingAlarms } from '@/lib/hooks/useRingingAlarms';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { confirmCheckCall } from '@/lib/services/sos';
import { AlertBar } from './AlertBar';
import { PhoneButton } from './PhoneButton';

function RingingAlarmBanner() {
  const t = useText();
  const formats = useFormats();
  const acknowledgeAlarm = useWrite(alarmRoutes.acknowledge);
  const [alarm, ...otherAlarms] = useRingingAlarms();
  if (!alarm) return null;
  const openIncident = () => router.navigate(`/incidents/${alarm.id}`);
  const details = [
    alarm.postName,
    formats.exactTime(alarm.raisedAt),
    otherAlarms.length > 0 && t('alarms.moreRinging', { count: otherAlarms.length }),
  ];
  return (
    <AlertBar
      icon="notifications-active"
      title={[t(`alarms.kind.${alarm.kind}`), alarm.memberName].filter(Boolean).join(' · ')}
      detail={details.filter(Boolean).join(' · ')}
      onPress={openIncident}
    >
      <Button
        grow
        label={t('alarms.acknowledge')}
        onPress={() => acknowledgeAlarm({ alarmId: alarm.id }).then(openIncident)}
      />
    </AlertBar>
  );
}

function OwnAlarmBanner() {
  const alarm = useOwnAlarm();
  const contact = useAlarmStatus()?.contacts[0];
  if (!alarm) return null;
  return (
    <AlertBar icon="sos" title={alarm.statusText} onPress={() => router.navigate('/sos')}>
      {!alarm.isAcknowledged && contact && <PhoneButton contact={contact} />}
    </AlertBar>
  );
}

function CheckCallBanner() {
  const t = useText();
  const formats = useFormats();
  const dueAt = useDueCheckCall();
  if (!dueAt) return null;
  return (
    <AlertBar
      icon="health-and-safety"
      title={t('sos.checkCallDue', { time: formats.time(plus(dueAt, CHECK_CALL_GRACE_MS)) })}
      onPress={() => router.navigate('/sos')}
    >
      <Button grow label={t('sos.confirmSafe')} onPress={confirmCheckCall} />
    </AlertBar>
  );
}

function EmergencyCallBanner({ isUnansweredOnly }: { isUnansweredOnly?: boolean }) {
  const t = useText();
  const pathname = usePathname();
  const assignments = useAssignments().data?.filter(({ id }) => pathname !== `/emergencies/${id}`);
  const unanswered = assignments?.find(({ state }) => state === 'called');
  const assignment = isUnansweredOnly ? unanswered : (unanswered ?? assignments?.[0]);
  if (!assignment) return null;
  return (
    <AlertBar
      icon="emergency"
      title={getEmergencyName(t, assignment)}
      detail={t(
        assignment.state === 'called' ? 'emergencies.answerHint' : 'emergencies.respondingHint',
      )}
      onPress={() => router.navigate(`/emergencies/${assignment.id}`)}
    />
  );
}

export function AlarmBanners() {
  return (
    <>
      <RingingAlarmBanner />
      <OwnAlarmBanner />
      <CheckCallBanner />
      <EmergencyCallBanner />
    </>
  );
}

/** The banners that need an answer, for display above an open dialog. */
export function AlarmOverlay() {
  return (
    <SafeAreaView edges={['top']} style={styles.overlay}>
      <RingingAlarmBanner />
      <CheckCallBanner />
      <EmergencyCallBanner isUnansweredOnly />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
