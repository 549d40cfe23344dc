import type { Attachment } from '@watchround/core/routes/media';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { ActionBar } from '@/components/ui/Screen';
import { useText } from '@/lib/hooks/useText';
import { mediaUri, saveAttachment } from '@/lib/services/downloads';
import { PdfView } from './PdfView';

interface Props {
  title: string;
  attachment: Attachment;
  footer?: ReactNode;
  onClose(): void;
}

export function PdfDialog({ title, attachment, footer, onClose }: Props) {
  const t = useText();
  // Held in state, because a refetch renews the signed address and would reload the document.
  const [uri, setUri] = useState(mediaUri(attachment));
  return (
    <FullScreenDialog
      title={title}
      onClose={onClose}
      actions={
        <HeaderButton
          icon="download"
          label={t('common.download')}
          onPress={() => saveAttachment(attachment, `${title}.pdf`)}
        />
      }
    >
      <Column grow>
        {uri ? (
          <PdfView uri={uri} onError={() => setUri(undefined)} />
        ) : (
          <EmptyState icon="cloud-off" title={t('common.loadFailed')}>
            <Button
              icon="refresh"
              label={t('common.retry')}
              onPress={() => setUri(mediaUri(attachment))}
            />
          </EmptyState>
        )}
      </Column>
      <ActionBar>{footer}</ActionBar>
    </FullScreenDialog>
  );
}
