import { usePathname } from 'expo-router';
import { Fragment, useRef } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { CountBadge } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { groupsOf, home, type Section } from '@/constants/sections';
import { radius, space, themed, touch, widths } from '@/constants/theme';
import { useMe } from '@/lib/hooks/useMe';
import { useUnreadCounts } from '@/lib/hooks/useNotices';
import { useText } from '@/lib/hooks/useText';
import { getSectionName, switchSection } from '@/lib/utils/navigation';
import { Logo } from './Logo';

export function Sidebar() {
  const t = useText();
  const styles = useStyles();
  const currentName = getSectionName(usePathname());
  const unreadCounts = useUnreadCounts();
  const menuRef = useRef<ScrollView>(null);
  const windowHeight = useWindowDimensions().height;

  function centreLink({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    menuRef.current?.scrollTo({ y: Math.max(0, layout.y - windowHeight / 2), animated: false });
  }

  const renderLink = ({ name, icon, title }: Section) => (
    <View key={name} onLayout={(event) => name === currentName && centreLink(event)}>
      <Touchable
        role="link"
        aria-label={t(title)}
        onPress={() => switchSection(name)}
        style={[styles.link, name === currentName && styles.current]}
      >
        <Icon name={icon} size="action" colour={name === currentName ? 'text' : 'muted'} />
        <Text variant={name === currentName ? 'strong' : 'body'} grow>
          {t(title)}
        </Text>
        <CountBadge count={unreadCounts[name]} />
      </Touchable>
    </View>
  );

  return (
    <SafeAreaView role="navigation" edges={['top', 'left']} style={styles.sidebar}>
      <Row style={styles.brand}>
        <Logo size={40} />
        <Text variant="title" colour="onBand">
          Watchround
        </Text>
      </Row>
      <ScrollView ref={menuRef} style={styles.menu} contentContainerStyle={styles.menuContent}>
        {renderLink(home)}
        {groupsOf(useMe().role).map((group) => (
          <Fragment key={group.title}>
            <Text variant="label" colour="muted" style={styles.groupTitle}>
              {t(group.title)}
            </Text>
            {group.sections.map(renderLink)}
          </Fragment>
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themed((colours) => ({
  sidebar: { width: widths.sidebar, backgroundColor: colours.band },
  brand: { minHeight: touch.main + space.small, paddingHorizontal: space.gap },
  menu: { borderRightWidth: 1, borderRightColor: colours.divider, backgroundColor: colours.card },
  menuContent: { padding: space.small, paddingBottom: space.wide },
  groupTitle: { marginTop: space.gap, marginLeft: space.gap, textTransform: 'uppercase' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gap,
    borderRadius: radius.card,
  },
  current: { backgroundColor: colours.fill },
}));
