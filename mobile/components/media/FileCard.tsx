import type { Attachment } from '@watchround/core/routes/media';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { StatusRow } from '@/components/ui/StatusRow';
import { useDialog } from '@/lib/hooks/useDialog';
import { useText } from '@/lib/hooks/useText';
import { saveAttachment } from '@/lib/services/downloads';
import { PdfDialog } from './PdfDialog';

/** A PDF opens in the app. Any file can be saved or shared. */
export function FileCard({ file, fileName }: { file: Attachment; fileName: string }) {
  const t = useText();
  const viewer = useDialog();
  const pdfTitle = /^(.*)\.pdf$/i.exec(fileName)?.[1];
  return (
    <Card>
      <StatusRow icon="description" text={fileName} />
      <Row wrap>
        {!!pdfTitle && (
          <Button
            grow
            icon="visibility"
            label={t('companyDocuments.openFile')}
            onPress={viewer.open}
          />
        )}
        <Button
          grow
          icon="download"
          label={t('common.download')}
          onPress={() => saveAttachment(file, fileName)}
        />
      </Row>
      {!!pdfTitle && viewer.isOpen && (
        <PdfDialog title={pdfTitle} attachment={file} onClose={viewer.close} />
      )}
    </Card>
  );
}
