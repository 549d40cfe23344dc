import { useNavigation } from 'expo-router';
import { createContext, useContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themed, widths } from '@/constants/theme';
import { KeyboardSafeView } from './Keyboard';
import { Column } from './Layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** True inside the detail pane of a `ListDetailScreen`, where a `Screen` renders no header. */
export const DetailPaneContext = createContext(false);

export interface ScreenProps extends ScreenHeaderProps {
  /** `page` and `wide` scroll; `fill` leaves scrolling to its child, such as a `List` or a map. */
  layout?: 'page' | 'wide' | 'fill';
  /** The main action, fixed at the bottom. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return children ? (
    <Column gap="small" style={[styles.page, styles.actionBar]}>
      {children}
    </Column>
  ) : null;
}

export function ScrollPage({ wide, children }: { wide?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !wide && styles.page]}
    >
      {children}
    </ScrollView>
  );
}

export function Screen({ layout = 'page', footer, children, ...header }: ScreenProps) {
  const styles = useStyles();
  const isPane = useContext(DetailPaneContext);
  const isTab = useNavigation().getState()?.type === 'tab';
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        !isPane && { paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <KeyboardSafeView>
        {!isPane && <ScreenHeader {...header} />}
        {layout === 'fill' ? (
          <Column gap="none" grow>
            {children}
          </Column>
        ) : (
          <ScrollPage wide={layout === 'wide'}>{children}</ScrollPage>
        )}
        <ActionBar>{footer}</ActionBar>
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = themed((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  content: { flexGrow: 1, gap: space.gap, padding: space.page },
  page: { width: '100%', maxWidth: widths.page, alignSelf: 'center' },
  actionBar: { paddingHorizontal: space.page, paddingVertical: space.gap },
}));
