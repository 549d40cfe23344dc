import type { Output } from '@watchround/core/route';
import { contractRoutes } from '@watchround/core/routes/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { pickDocument } from '@/lib/services/documents';
import { saveDownload } from '@/lib/services/downloads';
import { discardFile } from '@/lib/services/files';
import { uploadFile } from '@/lib/services/uploads';

type FileCheck = Output<typeof contractRoutes.checkFile> & { fileName: string };

const resultIcons = { completed: 'verified', voided: 'block', unknown: 'help-outline' } as const;

function CheckResult({ check: { result, contract, fileName } }: { check: FileCheck }) {
  const t = useText();
  return (
    <EmptyState icon={resultIcons[result]} title={t(`contracts.check.${result}`)} hint={fileName}>
      {contract && (
        <Button
          icon="link"
          label={contract.title}
          onPress={() => router.push(`/contracts/${contract.id}`)}
        />
      )}
    </EmptyState>
  );
}

export function CheckContractScreen() {
  const t = useText();
  const { company } = useMe();
  const checkFile = useWrite(contractRoutes.checkFile);
  const [check, setCheck] = useState<FileCheck>();

  async function chooseFile(): Promise<void> {
    const file = await pickDocument('pdf');
    if (!file) return;
    setCheck(undefined);
    await uploadFile(file).finally(() => discardFile(file.id));
    setCheck({ ...(await checkFile({ fileId: file.id })), fileName: file.name });
  }

  return (
    <Screen
      title={t('contracts.check')}
      footer={
        <Button kind="main" icon="upload-file" label={t('media.chooseFile')} onPress={chooseFile} />
      }
    >
      <Card>
        {check ? (
          <CheckResult check={check} />
        ) : (
          <EmptyState
            icon="plagiarism"
            title={t('contracts.check')}
            hint={t('contracts.checkHint')}
          />
        )}
      </Card>
      <Card title={t('contracts.authority')}>
        <Text colour="muted">{t('contracts.authorityHint')}</Text>
        <Button
          icon="download"
          label={t('contracts.downloadAuthority')}
          onPress={() => saveDownload(contractRoutes.downloadAuthority, {}, company.name)}
        />
      </Card>
    </Screen>
  );
}
