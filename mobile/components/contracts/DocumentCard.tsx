import { contractRoutes, type Contract } from '@watchround/core/routes/contracts';
import { retryableProblems, type DocumentProblem } from '@watchround/core/rules/contract';
import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';
import { PdfDialog } from '@/components/media/PdfDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { StatusRow } from '@/components/ui/StatusRow';
import { Caption, Text } from '@/components/ui/Text';
import { usePalette } from '@/constants/theme';
import { useDialog } from '@/lib/hooks/useDialog';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function ProblemRows({ contractId, problem }: { contractId: string; problem: DocumentProblem }) {
  const t = useText();
  const retryConversion = useWrite(contractRoutes.retryConversion);
  return (
    <>
      <StatusRow isError icon="error" text={t(`contractDocuments.problem.${problem}`)} />
      {retryableProblems.includes(problem) && (
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retryConversion({ contractId })}
        />
      )}
      <Button
        icon="upload-file"
        label={t('contractDocuments.replace')}
        onPress={() => router.push(`/contracts/${contractId}/edit`)}
      />
    </>
  );
}

export function DocumentCard({
  contract: { id, title, document, pdf, hash },
}: {
  contract: Contract;
}) {
  const t = useText();
  const palette = usePalette();
  const viewer = useDialog();
  const { state, problem, pageCount } = document;
  if (state === 'ready' && !pdf) return null;
  return (
    <Card
      title={t('contractDocuments.title')}
      accessory={
        !hash &&
        !!pageCount && <Caption>{t('contractDocuments.pageCount', { count: pageCount })}</Caption>
      }
    >
      {state !== 'ready' && state !== 'failed' && (
        <StatusRow icon="description" text={t(`contractDocuments.state.${state}`)}>
          <ActivityIndicator aria-hidden color={palette.text} />
        </StatusRow>
      )}
      {problem && <ProblemRows contractId={id} problem={problem} />}
      {pdf && (
        <Button icon="picture-as-pdf" label={t('contractDocuments.open')} onPress={viewer.open} />
      )}
      {!!hash && (
        <Column gap="none">
          <Caption>{t('contractDocuments.hash')}</Caption>
          <Text variant="detail" selectable>
            {hash}
          </Text>
        </Column>
      )}
      {pdf && viewer.isOpen && <PdfDialog title={title} attachment={pdf} onClose={viewer.close} />}
    </Card>
  );
}
