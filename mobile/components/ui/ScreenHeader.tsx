import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { useNavigation } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themed, touch } from '@/constants/theme';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useText } from '@/lib/hooks/useText';
import { goBack } from '@/lib/utils/navigation';
import { HeaderButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

// About as many characters as fit on one line of a phone.
const PHONE_TITLE_LENGTH = 22;
const PHONE_TITLE_LENGTH_WITH_ACTIONS = 15;
// The header does not scroll, so enlarged text must leave room for the content.
const MAX_FONT_SCALE = 1.3;

/** Content that the shell adds to every screen: header `actions`, and `banners` below the header. */
export const ShellContext = createContext<{ actions?: ReactNode; banners?: ReactNode }>({});

/** True for a screen that has its own button in the tab bar. */
export const HasTabContext = createContext(false);

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  tabs?: ReactNode;
}

/** Screens with a tab have no back button, and on desktop neither have the sidebar's sections. */
function useHasBackButton(): boolean {
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const hasTab = useContext(HasTabContext);
  const [stateAtMount] = useState(() => navigation.getState());
  const routeName = stateAtMount?.routes[stateAtMount.index]?.name ?? '';
  const isSectionRoot = !routeName.replace(/\/index$/, '').includes('/');
  return !hasTab && !(isDesktop && isSectionRoot);
}

export function ScreenHeader({ title, subtitle, leading, actions, tabs }: ScreenHeaderProps) {
  const t = useText();
  const styles = useStyles();
  const shell = useContext(ShellContext);
  const hasBackButton = useHasBackButton();
  const maxTitleLength = actions ? PHONE_TITLE_LENGTH_WITH_ACTIONS : PHONE_TITLE_LENGTH;
  const isTitleLong = !useIsDesktop() && title.length > maxTitleLength;
  // Banners on covered screens would render again at every change of the outbox.
  const isFocused = useIsFocused();
  return (
    <>
      <View style={[styles.band, { paddingTop: useSafeAreaInsets().top }]}>
        <Row gap="tight" style={[styles.row, !hasBackButton && styles.rootRow]}>
          {hasBackButton && (
            <HeaderButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
          )}
          {leading && <View style={styles.leading}>{leading}</View>}
          <Column gap="none" grow style={styles.titles}>
            <Text
              variant={isTitleLong ? 'heading' : 'title'}
              colour="onBand"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text
                variant="detail"
                colour="onBandMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </Column>
          {actions}
          {shell.actions}
        </Row>
        {tabs && <View>{tabs}</View>}
      </View>
      {isFocused && shell.banners}
    </>
  );
}

const useStyles = themed((colours) => ({
  band: { backgroundColor: colours.band },
  row: {
    minHeight: touch.main + space.small,
    paddingLeft: space.tight,
    paddingRight: space.small,
    paddingVertical: space.tight,
  },
  rootRow: { paddingLeft: space.page },
  titles: { marginRight: space.tight },
  leading: { marginRight: space.small },
}));
