import type { Formats } from '@watchround/core/formats';
import type { HistoryEntry } from '@watchround/core/history';
import type { Translate } from '@watchround/core/translate';
import type { Content } from 'pdfmake/interfaces';

type Cell = string | number | null | undefined;

export const createPdfHeading = (text: string): Content => ({
  text,
  fontSize: 12,
  bold: true,
  margin: [0, 14, 0, 4],
});

/** The header row repeats on each page. `widths` are points or `*`. */
export const createPdfTable = (
  headings: string[],
  widths: (number | '*')[],
  rows: Cell[][],
): Content => ({
  layout: 'lightHorizontalLines',
  fontSize: 9,
  table: {
    headerRows: 1,
    widths,
    body: [
      headings.map((text) => ({ text, bold: true })),
      ...rows.map((row) => row.map((cell) => String(cell ?? ''))),
    ],
  },
});

/** Label and value pairs. Pairs with an empty value are omitted. */
export const createPdfDetails = (pairs: [label: string, value: Cell][]): Content =>
  pairs
    .filter(([, value]) => value != null && value !== '')
    .map(([label, value]) => ({
      columns: [{ text: label, color: '#666666', width: 130 }, { text: String(value) }],
      marginBottom: 2,
    }));

export const createPdfHistory = (
  entries: HistoryEntry[],
  t: Translate,
  formats: Formats,
): Content =>
  createPdfTable(
    [t('common.time'), t('common.name'), t('common.event')],
    [110, 90, '*'],
    entries.map((entry) => [
      `${formats.date(entry.at)} ${formats.exactTime(entry.at)}`,
      entry.actorName,
      [t(entry.text, entry.params), entry.note].filter(Boolean).join('\n'),
    ]),
  );
