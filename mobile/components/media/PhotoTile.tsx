import { Image } from 'expo-image';
import { View } from 'react-native';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, themed } from '@/constants/theme';
import { useDialog } from '@/lib/hooks/useDialog';
import { useText } from '@/lib/hooks/useText';

export const PHOTO_TILE_SIZE = 92;

/** A thumbnail that opens full screen. Without a `uri` it shows that the upload is pending. */
export function PhotoTile({ uri, onRemove }: { uri: string | undefined; onRemove?(): unknown }) {
  const t = useText();
  const styles = useStyles();
  const viewer = useDialog();
  const title = t('media.kind.photo');
  if (!uri) {
    return (
      <Column gap="tight" centered style={styles.tile}>
        <Icon name="cloud-upload" size="action" colour="muted" />
        <Caption centered>{t('media.onItsWay')}</Caption>
      </Column>
    );
  }
  return (
    <View style={styles.tile}>
      <Touchable aria-label={t('media.openPhoto')} onPress={viewer.open} style={styles.fill}>
        <Image
          source={{ uri }}
          accessibilityLabel={title}
          cachePolicy="memory"
          style={styles.fill}
        />
      </Touchable>
      {onRemove && (
        <View style={styles.remove}>
          <IconButton
            icon="close"
            colour="onBand"
            label={t('media.removePhoto')}
            onPress={onRemove}
          />
        </View>
      )}
      {viewer.isOpen && (
        <FullScreenDialog title={title} onClose={viewer.close}>
          <Image
            source={{ uri }}
            accessibilityLabel={title}
            cachePolicy="memory"
            contentFit="contain"
            style={styles.fill}
          />
        </FullScreenDialog>
      )}
    </View>
  );
}

const useStyles = themed((colours) => ({
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colours.fill,
  },
  fill: { flex: 1 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderBottomLeftRadius: radius.card,
    backgroundColor: colours.scrim,
  },
}));
