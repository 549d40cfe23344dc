import {
  importOutcomes,
  type ImportOutcome,
  type ImportReport,
} from '@watchround/core/routes/staff';
import { useState, type ReactNode } from 'react';
import { Chips } from '@/components/ui/Chips';
import { DetailRow } from '@/components/ui/DetailRow';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { StatusRow } from '@/components/ui/StatusRow';
import { Caption, Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

const textColumns = [
  'employeeNo',
  'jobTitle',
  'phone',
  'email',
  'idLastFour',
  'address',
  'emergencyContact',
  'licenceNo',
] as const;
const dayColumns = ['licenceExpiresOn', 'hiredOn'] as const;

function ImportRowCard({
  row: { name, rowNumber, values, errors },
}: {
  row: ImportReport['rows'][number];
}) {
  const t = useText();
  const formats = useFormats();
  const rowLabel = t('staffImport.row', { rowNumber });
  return (
    <ListCard
      title={name || rowLabel}
      details={[
        values.role && t(`people.role.${values.role}`),
        values.status && t(`people.status.${values.status}`),
      ]}
      accessory={<Pill label={rowLabel} />}
    >
      {textColumns.map((column) => (
        <DetailRow key={column} label={t(`people.${column}`)} value={values[column]} />
      ))}
      {dayColumns.map((column) => (
        <DetailRow
          key={column}
          label={t(`people.${column}`)}
          value={values[column] && formats.day(values[column])}
        />
      ))}
      {errors.map((error) => (
        <Text key={error} colour="danger">
          {error}
        </Text>
      ))}
    </ListCard>
  );
}

/** Lists the rows of one outcome at a time, errors first. */
export function ImportPreview({ report, header }: { report: ImportReport; header: ReactNode }) {
  const t = useText();
  const [selectedOutcome, setSelectedOutcome] = useState<ImportOutcome>();
  const groups = importOutcomes
    .map((outcome) => ({ outcome, rows: report.rows.filter((row) => row.outcome === outcome) }))
    .filter(({ rows }) => rows.length > 0);
  const group = groups.find(({ outcome }) => outcome === selectedOutcome) ?? groups[0]!;
  const items = group.rows.map((row) => ({ ...row, id: String(row.rowNumber) }));
  return (
    <List
      query={{ data: items, error: null, refetch: async () => {} }}
      empty={{ icon: 'groups', title: t('staffImport.noRows') }}
      renderItem={(row) => <ImportRowCard row={row} />}
      header={
        <>
          {header}
          {report.ignoredColumns.length > 0 && (
            <StatusRow
              icon="info"
              text={t('staffImport.ignoredColumns', { columns: report.ignoredColumns.join(', ') })}
            />
          )}
          <Chips
            label={t('common.state')}
            value={group.outcome}
            onChange={setSelectedOutcome}
            options={groups.map(({ outcome, rows }) => ({
              value: outcome,
              label: `${t(`staffImport.outcome.${outcome}`)} (${rows.length})`,
            }))}
          />
          {group.outcome !== 'new' && (
            <Caption>
              {t(group.outcome === 'error' ? 'staffImport.errorsHint' : 'staffImport.existingHint')}
            </Caption>
          )}
        </>
      }
    />
  );
}
