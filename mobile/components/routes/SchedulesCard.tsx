import {
  MAX_SCHEDULES,
  patrolRouteRoutes,
  type PatrolRoute,
  type Schedule,
} from '@watchround/core/routes/patrolRoutes';
import type { Translate } from '@watchround/core/translate';
import { useState } from 'react';
import { weekdays } from '@/components/shifts/WeekdaysField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ask } from '@/lib/stores/questionStore';
import { ScheduleDialog } from './ScheduleDialog';

function describeTimes(t: Translate, schedule: Schedule): string {
  if (schedule.mode === 'times') return [...schedule.times].sort().join(', ');
  return t('rounds.intervalSummary', {
    minutes: schedule.intervalMinutes,
    start: schedule.startTime,
    end: schedule.endTime,
  });
}

function describeDays(t: Translate, schedule: Schedule): string {
  const selectedDays = weekdays.filter((weekday) => schedule.weekdays.includes(weekday));
  if (selectedDays.length === weekdays.length) return t('rounds.everyDay');
  return selectedDays.map((weekday) => t(`rounds.weekday.${weekday}`)).join(' ');
}

export function SchedulesCard({ route: { id: routeId, schedules } }: { route: PatrolRoute }) {
  const t = useText();
  const setSchedules = useWrite(patrolRouteRoutes.setSchedules, 'common.saved');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  const replaceSchedule = (index: number, replacements: Schedule[]) =>
    setSchedules({
      routeId,
      schedules: [...schedules.slice(0, index), ...replacements, ...schedules.slice(index + 1)],
    });

  async function confirmRemoval(index: number): Promise<void> {
    if (
      await ask({
        title: t('rounds.removeTitle'),
        text: t('rounds.removeText'),
        yes: t('common.remove'),
      })
    )
      await replaceSchedule(index, []);
  }

  return (
    <Card title={t('rounds.schedule')}>
      {schedules.length === 0 && <Caption>{t('rounds.noSchedule')}</Caption>}
      {schedules.map((schedule, index) => {
        const name = describeTimes(t, schedule);
        return (
          <Row key={index} gap="none">
            <Column gap="none" grow>
              <Text variant="strong">{name}</Text>
              <Caption>
                {describeDays(t, schedule)} ·{' '}
                {t('rounds.grace', { minutes: schedule.graceMinutes })}
              </Caption>
            </Column>
            <IconButton
              icon="edit"
              label={t('common.editNamed', { name })}
              onPress={() => setEditedIndex(index)}
            />
            <IconButton
              icon="close"
              label={t('common.removeNamed', { name })}
              onPress={() => confirmRemoval(index)}
            />
          </Row>
        );
      })}
      {schedules.length < MAX_SCHEDULES && (
        <Button
          icon="more-time"
          label={t('rounds.addSchedule')}
          onPress={() => setEditedIndex(schedules.length)}
        />
      )}
      {editedIndex !== null && (
        <ScheduleDialog
          schedule={schedules[editedIndex]}
          onSubmit={(schedule) => replaceSchedule(editedIndex, [schedule])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}
