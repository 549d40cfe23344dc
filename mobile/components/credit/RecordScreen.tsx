import { creditRoutes } from '@watchround/core/routes/credit';
import { memberRoutes } from '@watchround/core/routes/members';
import { BASE_SCORE, MAX_SCORE } from '@watchround/core/rules/credit';
import { router } from 'expo-router';
import { HeroCard } from '@/components/ui/HeroCard';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

/** The credit record of `memberId`, or of the signed-in member. */
export function RecordScreen(props: { memberId?: string }) {
  const t = useText();
  const formats = useFormats();
  const me = useMe();
  const memberId = props.memberId ?? me.id;
  const colleague = useRead(memberRoutes.colleague, memberId === me.id ? null : { memberId }).data;
  const credit = useRead(creditRoutes.score, { memberId }).data;
  return (
    <Screen title={colleague?.name ?? t('credit.myRecord')} layout="fill">
      <List
        query={usePages(creditRoutes.ledger, { memberId })}
        header={
          credit && (
            <HeroCard
              caption={t('credit.score')}
              detail={t('credit.scale', { base: BASE_SCORE, max: MAX_SCORE })}
            >
              <Text variant="timer" colour="onBand">
                {credit.score}
              </Text>
            </HeroCard>
          )
        }
        empty={{ icon: 'workspace-premium', title: t('credit.empty'), hint: t('credit.emptyHint') }}
        renderItem={(entry) => (
          <ListCard
            title={t(entry.text, entry.params)}
            details={[formats.dateTime(entry.at)]}
            accessory={
              <Pill
                tone={entry.delta > 0 ? 'solid' : 'outline'}
                label={formats.signed(entry.delta)}
              />
            }
            onPress={() => router.push(entry.link)}
          />
        )}
      />
    </Screen>
  );
}
