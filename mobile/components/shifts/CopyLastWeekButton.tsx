import { rosterRoutes, type CopyResult } from '@watchround/core/routes/roster';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Dialog } from '@/components/ui/Dialog';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function CopyLastWeekButton({ postId, day }: { postId: string; day: string }) {
  const t = useText();
  const formats = useFormats();
  const copyLastWeek = useWrite(rosterRoutes.copyLastWeek);
  const [result, setResult] = useState<CopyResult>();
  const clearResult = () => setResult(undefined);

  return (
    <>
      <ConfirmButton
        icon="content-copy"
        label={t('roster.copyLastWeek')}
        question={{ text: t('roster.copyQuestion'), yes: t('common.copy') }}
        onConfirm={async () => setResult(await copyLastWeek({ postId, day }))}
      />
      {result && (
        <Dialog
          title={t('roster.copied', { count: result.shiftCount })}
          onClose={clearResult}
          buttons={<Button grow kind="filled" label={t('common.done')} onPress={clearResult} />}
        >
          <Text>{t('roster.copyHint')}</Text>
          {result.skipped.length > 0 && <SectionTitle title={t('roster.skipped')} />}
          {result.skipped.map(({ text, params, startsAt }, index) => (
            <StatusRow
              key={index}
              icon="event-busy"
              text={t(text, params)}
              detail={formats.dateTime(startsAt)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
