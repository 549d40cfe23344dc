import { cardRoutes, type WorkCardDetails } from '@watchround/core/routes/cards';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Layout';
import { useDialog } from '@/lib/hooks/useDialog';
import { useHasRole } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { BindCardDialog } from './BindCardDialog';

export function CardCallButtons({ cardId, onRequested }: { cardId: string; onRequested(): void }) {
  const t = useText();
  const canListenIn = useHasRole(cardRoutes.requestListenIn.audience);
  const requestIntercom = useWrite(cardRoutes.requestIntercom, 'cards.commandSent');
  const requestListenIn = useWrite(cardRoutes.requestListenIn, 'cards.commandSent');
  return (
    <Row wrap>
      <Button
        grow
        icon="record-voice-over"
        label={t('cards.event.intercom')}
        onPress={() => requestIntercom({ cardId }).then(onRequested)}
      />
      {canListenIn && (
        <ReasonButton
          grow
          icon="hearing"
          label={t('cards.listenIn')}
          hint={t('cards.listenInHint')}
          onSubmit={(reason) => requestListenIn({ cardId, reason }).then(onRequested)}
        />
      )}
    </Row>
  );
}

export function CardBindingButtons({ card }: { card: WorkCardDetails }) {
  const t = useText();
  const dialog = useDialog();
  const unbindCard = useWrite(cardRoutes.unbind, 'common.saved');
  const { memberName } = card;

  return (
    <Row wrap>
      <Button
        grow
        label={t(memberName ? 'cards.changeFence' : 'cards.bindThis')}
        onPress={dialog.open}
      />
      {!!memberName && (
        <ConfirmButton
          grow
          label={t('cards.unbind')}
          question={{ title: card.deviceId, text: t('cards.unbindWarning', { name: memberName }) }}
          onConfirm={() => unbindCard({ cardId: card.id })}
        />
      )}
      {dialog.isOpen && <BindCardDialog card={card} onClose={dialog.close} />}
    </Row>
  );
}
