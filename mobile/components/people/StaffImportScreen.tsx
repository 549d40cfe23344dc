import { admins } from '@watchround/core/roles';
import {
  dateOrders,
  MAX_IMPORT_ROWS,
  type ImportOutcome,
  type ImportReport,
} from '@watchround/core/routes/staff';
import { useState } from 'react';
import { RoleGate } from '@/components/shell/RoleGate';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingIndicator } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { refreshReads } from '@/lib/api/cache';
import { useText } from '@/lib/hooks/useText';
import { announceSuccess } from '@/lib/services/outcome';
import { pickStaffFile, sendStaffFile, type StaffFile } from '@/lib/services/staffImport';
import { goBack } from '@/lib/utils/navigation';
import { ImportPreview } from './ImportPreview';

const countRows = ({ rows }: ImportReport, outcome: ImportOutcome): number =>
  rows.filter((row) => row.outcome === outcome).length;

interface Preview {
  file: StaffFile;
  report?: ImportReport;
  errorMessage?: string;
}

function ImportButton({ file, report }: { file: StaffFile; report: ImportReport }) {
  const t = useText();
  const rowCount = countRows(report, 'new') + countRows(report, 'changed');

  async function importFile(): Promise<void> {
    const result = await sendStaffFile(file, { isPreview: false });
    void refreshReads(['members']);
    announceSuccess(
      t('staffImport.imported', {
        newCount: countRows(result, 'new'),
        changedCount: countRows(result, 'changed'),
      }),
    );
    goBack();
  }

  return (
    <Button
      kind="main"
      icon="group-add"
      label={t('staffImport.commit', { rowCount })}
      disabled={rowCount === 0}
      onPress={importFile}
    />
  );
}

function StaffImport() {
  const t = useText();
  const [preview, setPreview] = useState<Preview>();

  async function loadPreview(file: StaffFile): Promise<void> {
    setPreview({ file });
    const result = await sendStaffFile(file, { isPreview: true }).then(
      (report) => ({ report }),
      (error: Error) => ({ errorMessage: error.message }),
    );
    // Another file may have been chosen meanwhile.
    setPreview((current) => (current?.file === file ? { file, ...result } : current));
  }

  async function chooseFile(): Promise<void> {
    const file = await pickStaffFile();
    if (file) await loadPreview(file);
  }

  if (!preview?.report)
    return (
      <Screen
        title={t('staffImport.title')}
        footer={
          <Button
            kind="main"
            icon="upload-file"
            label={t('media.chooseFile')}
            onPress={chooseFile}
          />
        }
      >
        <Card>
          <Text>{t('staffImport.fileHint', { limit: MAX_IMPORT_ROWS })}</Text>
          <Text colour="muted">{t('staffImport.columnsHint')}</Text>
        </Card>
        {preview && <StatusRow icon="description" text={preview.file.name} />}
        {preview &&
          (preview.errorMessage ? (
            <StatusRow isError icon="error" text={preview.errorMessage} />
          ) : (
            <LoadingIndicator />
          ))}
      </Screen>
    );

  const { file, report } = preview;
  return (
    <Screen
      title={t('staffImport.title')}
      layout="fill"
      footer={<ImportButton file={file} report={report} />}
    >
      <ImportPreview
        report={report}
        header={
          <>
            <StatusRow icon="description" text={file.name}>
              <IconButton
                icon="upload-file"
                label={t('staffImport.chooseAnother')}
                onPress={chooseFile}
              />
            </StatusRow>
            {(report.hasAmbiguousDates || !!file.dateOrder) && (
              <Card title={t('staffImport.dateOrderQuestion')}>
                <Chips
                  label={t('staffImport.dateOrderQuestion')}
                  value={file.dateOrder}
                  onChange={(dateOrder) => loadPreview({ ...file, dateOrder })}
                  options={dateOrders.map((value) => ({
                    value,
                    label: t(`staffImport.dateOrder.${value}`),
                  }))}
                />
              </Card>
            )}
          </>
        }
      />
    </Screen>
  );
}

export function StaffImportScreen() {
  return (
    <RoleGate roles={admins}>
      <StaffImport />
    </RoleGate>
  );
}
