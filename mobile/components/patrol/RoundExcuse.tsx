import { roundRoutes, type Round } from '@watchround/core/routes/rounds';
import { canExcuseRound } from '@watchround/core/rules/schedule';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { Card } from '@/components/ui/Card';
import { Caption, Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

/** The round's excuse, or the button that adds one. */
export function RoundExcuse({ round, now }: { round: Round; now: string }) {
  const t = useText();
  const formats = useFormats();
  const excuseRound = useWrite(roundRoutes.excuse, 'common.saved');
  const { excusedAt, excuserName, excuseReason } = round;
  if (excusedAt && excuserName && excuseReason)
    return (
      <Card>
        <Text>{t('patrol.excusedBy', { name: excuserName, reason: excuseReason })}</Text>
        <Caption>{formats.dateTime(excusedAt)}</Caption>
        {round.isSelfExcused && <Caption>{t('patrol.selfExcused')}</Caption>}
      </Card>
    );
  if (!canExcuseRound(round, now)) return null;
  return (
    <ReasonButton
      icon="undo"
      label={t('rounds.excuse')}
      hint={t('rounds.excuseHint')}
      onSubmit={(reason) => excuseRound({ roundId: round.id, reason })}
    />
  );
}
