import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { radius, space, themed, widths } from '@/constants/theme';
import { KeyboardSafeView } from './Keyboard';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface DialogFrameProps {
  title: string;
  buttons: ReactNode;
  children?: ReactNode;
}

export function DialogFrame({ title, buttons, children }: DialogFrameProps) {
  const styles = useStyles();
  return (
    <KeyboardSafeView>
      <SafeAreaView style={styles.scrim}>
        <View style={styles.dialog}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Column>{children}</Column>
          </ScrollView>
          <Row wrap>{buttons}</Row>
        </View>
      </SafeAreaView>
    </KeyboardSafeView>
  );
}

const useStyles = themed((colours) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.page,
    backgroundColor: colours.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: widths.dialog,
    maxHeight: '100%',
    gap: space.gap,
    padding: space.page,
    borderRadius: radius.hero,
    backgroundColor: colours.card,
  },
}));
