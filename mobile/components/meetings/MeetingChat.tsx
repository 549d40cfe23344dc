import { meetingRoomRoutes, messageDetails } from '@watchround/core/routes/meetings';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Caption, Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { usePages } from '@/lib/hooks/useRead';
import { submitForm, useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { newId } from '@/lib/utils/ids';

export function ChatTranscript({ meetingId }: { meetingId: string }) {
  const t = useText();
  const formats = useFormats();
  const query = usePages(meetingRoomRoutes.listMessages, { meetingId });
  return (
    <QueryView query={query}>
      {(messages) => (
        <Column gap="small">
          {query.hasNextPage && (
            <Button
              kind="plain"
              label={t('common.showMore')}
              onPress={() => query.fetchNextPage?.({ cancelRefetch: false })}
            />
          )}
          {messages.length === 0 && <Text colour="muted">{t('meetings.noMessages')}</Text>}
          {[...messages].reverse().map(({ id, authorName, at, text }) => (
            <Column key={id} gap="none">
              <Caption>{`${authorName} · ${formats.time(at)}`}</Caption>
              <Text selectable>{text}</Text>
            </Column>
          ))}
        </Column>
      )}
    </QueryView>
  );
}

export function ChatPanel({ meetingId }: { meetingId: string }) {
  const t = useText();
  const scrollView = useRef<ScrollView>(null);
  const form = useSchemaForm(messageDetails, { text: '' });
  const sendMessage = useWrite(meetingRoomRoutes.sendMessage);
  // A retry after a lost response reuses the id, so the message is stored once.
  const [messageId, setMessageId] = useState(() => newId());

  const submitMessage = () =>
    submitForm(form, async ({ text }) => {
      await sendMessage({ id: messageId, meetingId, text });
      setMessageId(newId());
      form.resetField('text');
    });

  return (
    <Column grow padded>
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        <ChatTranscript meetingId={meetingId} />
      </ScrollView>
      <TextField
        control={form.control}
        name="text"
        label={t('meetings.message')}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={submitMessage}
      />
      <FormError form={form} />
      <Button kind="filled" icon="send" label={t('meetings.send')} onPress={submitMessage} />
    </Column>
  );
}
