import { Icon } from '@/components/ui/Icon';
import { Caption } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, themed } from '@/constants/theme';
import { useAction } from '@/lib/hooks/useAction';
import { useText } from '@/lib/hooks/useText';
import { choosePhotos, keepPhoto, takePhoto } from '@/lib/services/photos';
import { holdSubmit } from '@/lib/stores/unfinishedInput';
import { PHOTO_TILE_SIZE } from './PhotoTile';

const photoSources = [
  { icon: 'add-a-photo', label: 'media.takePhoto', pickUris: takePhoto },
  { icon: 'photo-library', label: 'media.choosePhotos', pickUris: choosePhotos },
] as const;

interface Props {
  maxCount: number;
  onAdd(mediaIds: string[]): unknown;
}

export function AddPhotoButtons({ maxCount, onAdd }: Props) {
  const t = useText();
  const styles = useStyles();

  /** Adds the readable photos before it reports an unreadable or surplus one. */
  async function storePhotos(uris: string[]): Promise<void> {
    const mediaIds: string[] = [];
    let failure =
      uris.length > maxCount ? new Error(t('media.surplusPhotos', { count: maxCount })) : undefined;
    for (const uri of uris.slice(0, maxCount))
      await keepPhoto(uri).then(
        (id) => mediaIds.push(id),
        (error) => (failure = error),
      );
    if (mediaIds.length > 0) await onAdd(mediaIds);
    if (failure) throw failure;
  }

  const { runAction, isPending } = useAction(
    async (pickUris: (maxCount: number) => Promise<string[]>) => {
      const storing = storePhotos(await pickUris(maxCount));
      await storing.finally(holdSubmit(() => storing));
    },
  );

  if (maxCount <= 0) return null;
  return photoSources.map(({ icon, label, pickUris }) => (
    <Touchable
      key={icon}
      disabled={isPending}
      onPress={() => runAction(pickUris)}
      style={styles.button}
    >
      <Icon name={icon} size="action" colour="muted" />
      <Caption centered>{t(label)}</Caption>
    </Touchable>
  ));
}

const useStyles = themed((colours) => ({
  button: {
    width: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.tight,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
