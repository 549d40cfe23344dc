import { router } from 'expo-router';
import { View } from 'react-native';
import { Logo } from '@/components/shell/Logo';
import { SectionTitle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Grid } from '@/components/ui/Layout';
import { CountBadge } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { groupsOf, type Section } from '@/constants/sections';
import { radius, shadow, space, themed } from '@/constants/theme';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useMe } from '@/lib/hooks/useMe';
import { useUnreadCounts } from '@/lib/hooks/useNotices';
import { useText } from '@/lib/hooks/useText';
import { DutySummaryCard } from './DutySummaryCard';
import { PatrolSummaryCard } from './PatrolSummaryCard';
import { SetupCard } from './SetupCard';

function SectionTile({ section, unreadCount = 0 }: { section: Section; unreadCount?: number }) {
  const t = useText();
  const styles = useStyles();
  const title = t(section.title);
  return (
    <Touchable
      aria-label={unreadCount ? t('home.unread', { title, count: unreadCount }) : title}
      onPress={() => router.navigate(`/${section.name}`)}
      style={styles.tile}
    >
      <Icon name={section.icon} size="statistic" />
      <Text variant={useIsDesktop() ? 'strong' : 'label'} centered>
        {title}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

export function HomeScreen() {
  const t = useText();
  const me = useMe();
  const isDesktop = useIsDesktop();
  const unreadCounts = useUnreadCounts();
  return (
    <Screen
      layout="wide"
      title={me.company.name}
      subtitle={`${me.name} · ${t(`people.role.${me.role}`)}`}
      leading={!isDesktop && <Logo size={40} />}
    >
      {me.role === 'admin' && <SetupCard />}
      {(me.role === 'guard' || me.role === 'gate') && <DutySummaryCard />}
      <PatrolSummaryCard />
      {groupsOf(me.role).map((group) => (
        <Column key={group.title} gap="small">
          <SectionTitle title={t(group.title)} />
          <Grid minColumnWidth={isDesktop ? 130 : 96}>
            {group.sections.map((section) => (
              <SectionTile
                key={section.name}
                section={section}
                unreadCount={unreadCounts[section.name]}
              />
            ))}
          </Grid>
        </Column>
      ))}
    </Screen>
  );
}

const useStyles = themed((colours) => ({
  tile: {
    flexGrow: 1,
    minHeight: 92,
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.tight,
    paddingTop: space.page + space.tight,
    paddingBottom: space.gap,
    borderRadius: radius.panel,
    backgroundColor: colours.card,
    ...shadow,
  },
  badge: { position: 'absolute', top: space.small, right: space.small },
}));
