import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import { Platform, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { CountBadge } from '@/components/ui/Pill';
import { HasTabContext } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { tabsOf } from '@/constants/sections';
import { space, themed, touch } from '@/constants/theme';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useMe } from '@/lib/hooks/useMe';
import { useUnreadCounts } from '@/lib/hooks/useNotices';
import { useText } from '@/lib/hooks/useText';
import { SectionGate } from './RoleGate';

// Takes an inactive tab out of a browser's focus order, and keeps its layout for a quick return.
const hiddenSceneStyle = { visibility: 'hidden' } as ViewStyle;

const toRouteName = (sectionName: string) => sectionName || 'index';

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useText();
  const styles = useStyles();
  const unreadCounts = useUnreadCounts();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabsOf(useMe().role).map(({ name, icon, title }) => {
        const routeName = toRouteName(name);
        const isCurrent = state.routes[state.index]?.name === routeName;
        const colour = isCurrent ? 'text' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(title)}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} size="action" colour={colour} />
            <Text
              variant={isCurrent ? 'label' : 'detail'}
              colour={colour}
              maxFontSizeMultiplier={1.2}
              centered
            >
              {t(title)}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={unreadCounts[name]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  const isDesktop = useIsDesktop();
  const tabRouteNames = tabsOf(useMe().role).map(({ name }) => toRouteName(name));
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => !isDesktop && <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <HasTabContext value={tabRouteNames.includes(route.name)}>
          <SectionGate routeName={route.name}>{children}</SectionGate>
        </HasTabContext>
      )}
      screenOptions={({ route, navigation }) => {
        const { routes, index } = navigation.getState();
        const isHidden = Platform.OS === 'web' && routes[index]?.key !== route.key;
        return { headerShown: false, sceneStyle: isHidden ? hiddenSceneStyle : undefined };
      }}
    />
  );
}

const useStyles = themed((colours) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colours.divider,
    backgroundColor: colours.card,
  },
  tab: {
    flex: 1,
    minHeight: touch.main,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.tight,
  },
  badge: { position: 'absolute', top: 3, left: '56%' },
}));
