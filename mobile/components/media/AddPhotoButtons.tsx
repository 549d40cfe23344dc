import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Caption } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, themed } from '@/constants/theme';
import { useAction } from '@/lib/hooks/useAction';
import { useText } from '@/lib/hooks/useText';
import { announceFailure } from '@/lib/services/outcome';
import { choosePhotos, recoverPhotos, storePhoto, takePhoto } from '@/lib/services/photos';
import { delaySubmitUntil } from '@/lib/stores/unfinishedInput';
import { PHOTO_TILE_SIZE } from './PhotoTile';

interface Props {
  /** Tells this field from the screen's other photo fields. */
  fieldName?: string;
  maxCount: number;
  onAdd(mediaIds: string[]): unknown;
}

export function AddPhotoButtons({ fieldName = '', maxCount, onAdd }: Props) {
  const t = useText();
  const styles = useStyles();
  // In state, because the pathname changes when another screen covers this one.
  const [fieldKey] = useState(`${usePathname()}#${fieldName}`);

  /** Adds the readable photos before it reports an unreadable or surplus one. */
  async function storePhotos(uris: string[]): Promise<void> {
    const mediaIds: string[] = [];
    let failure =
      uris.length > maxCount ? new Error(t('media.surplusPhotos', { count: maxCount })) : undefined;
    for (const uri of uris.slice(0, maxCount))
      await storePhoto(uri).then(
        (id) => mediaIds.push(id),
        (error) => (failure = error),
      );
    if (mediaIds.length > 0) await onAdd(mediaIds);
    if (failure) throw failure;
  }

  const { runAction, isPending } = useAction(async (pickUris: () => Promise<string[]>) =>
    delaySubmitUntil(storePhotos(await pickUris())),
  );

  const storeRecoveredPhotos = useEffectEvent(storePhotos);
  useEffect(() => {
    recoverPhotos(fieldKey)
      .then((uris) => storeRecoveredPhotos(uris))
      .catch(announceFailure);
  }, [fieldKey]);

  if (maxCount <= 0) return null;
  const sources = [
    { icon: 'add-a-photo', label: 'media.takePhoto', pickUris: () => takePhoto(fieldKey) },
    { icon: 'photo-library', label: 'media.choosePhotos', pickUris: () => choosePhotos(maxCount) },
  ] as const;
  return sources.map(({ icon, label, pickUris }) => (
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
    minWidth: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.small,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
