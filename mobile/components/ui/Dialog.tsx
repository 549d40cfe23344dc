import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themed, touch, widths } from '@/constants/theme';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useText } from '@/lib/hooks/useText';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';
import { HeaderButton } from './IconButton';
import { KeyboardSafeView } from './Keyboard';
import { Row } from './Layout';
import { ModalLayer } from './ModalLayer';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

function AppModal({ title, onClose, children }: Props) {
  // An alarm banner or a deep link can open a screen above this dialog's own.
  if (!useIsFocused()) return null;
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      {children}
      <OverlayHost />
    </ModalLayer>
  );
}

/** Open while mounted. */
export function Dialog({ onClose, ...frame }: Props & DialogFrameProps) {
  return (
    <AppModal title={frame.title} onClose={onClose}>
      <DialogFrame {...frame} />
    </AppModal>
  );
}

/** Fills a phone's screen, and is a large centred panel on desktop. Open while mounted. */
export function FullScreenDialog({
  title,
  onClose,
  actions,
  children,
}: Props & { actions?: ReactNode }) {
  const t = useText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <AppModal title={title} onClose={onClose}>
      <View style={styles.scrim}>
        <View
          style={[
            styles.panel,
            useIsDesktop() && styles.desktopPanel,
            { paddingBottom: insets.bottom },
          ]}
        >
          <KeyboardSafeView>
            <Row style={[styles.header, { paddingTop: insets.top + space.tight }]}>
              <HeaderButton icon="close" label={t('common.close')} onPress={onClose} />
              <Text variant="title" colour="onBand" role="heading" grow>
                {title}
              </Text>
              {actions}
            </Row>
            {children}
          </KeyboardSafeView>
        </View>
      </View>
    </AppModal>
  );
}

const useStyles = themed((colours) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.scrim,
  },
  panel: { flex: 1, width: '100%', overflow: 'hidden', backgroundColor: colours.page },
  desktopPanel: { maxWidth: widths.page, maxHeight: '88%', borderRadius: radius.hero },
  header: { minHeight: touch.main, padding: space.tight, backgroundColor: colours.band },
}));
