import { cardRoutes, type WorkCardDetails } from '@watchround/core/routes/cards';
import { FormDialog } from '@/components/forms/FormDialog';
import { MemberField } from '@/components/forms/MemberField';
import { PostField } from '@/components/forms/PostField';
import { TextField } from '@/components/forms/TextField';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

/** Without `card` it asks for the device ID. For a bound `card` it changes only the geofence. */
export function BindCardDialog({ card, onClose }: { card?: WorkCardDetails; onClose(): void }) {
  const t = useText();
  const bindCard = useWrite(cardRoutes.bind, 'common.saved');
  const form = useSchemaForm(cardRoutes.bind.input, {
    deviceId: card?.deviceId ?? '',
    memberId: card?.memberId ?? '',
    postId: card?.post?.id ?? null,
  });
  const { control } = form;
  return (
    <FormDialog
      title={t(card?.memberId ? 'cards.changeFence' : 'cards.bind')}
      form={form}
      onSubmit={bindCard}
      onClose={onClose}
    >
      {!card && (
        <TextField
          control={control}
          name="deviceId"
          label={t('cards.deviceIdQuestion')}
          hint={t('cards.deviceIdHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {!card?.memberId && (
        <MemberField control={control} name="memberId" label={t('cards.holderQuestion')} />
      )}
      <PostField
        control={control}
        name="postId"
        label={t('cards.fenceQuestion')}
        placeholder={t('cards.noFence')}
      />
    </FormDialog>
  );
}
