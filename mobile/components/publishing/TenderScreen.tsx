import { tenderRoutes } from '@watchround/core/routes/tenders';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { PublicationScreen } from './PublicationScreen';

export function TenderScreen({ tenderId }: { tenderId: string }) {
  const t = useText();
  const query = useRead(tenderRoutes.get, { tenderId });
  const setState = useWrite(tenderRoutes.setState, 'common.saved');
  const removeTender = useWrite(tenderRoutes.remove);
  const tender = query.data;
  return (
    <PublicationScreen
      title={t('tenders.tender')}
      query={query}
      labels={tender ? [t(`tenders.kind.${tender.kind}`), tender.region] : []}
      editPath={`/tenders/${tenderId}/edit`}
      onSetState={(state) => setState({ tenderId, state })}
      onDelete={() => removeTender({ tenderId })}
    />
  );
}
