import readXlsxFile from 'read-excel-file/node';

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Excel keeps 15 digits of a number. Exponent form marks the loss, as it does in a CSV file.
  if (typeof value === 'number' && value >= 1e15) return value.toExponential();
  return String(value ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<string[][][]> {
  const sheets = await readXlsxFile(Buffer.from(bytes));
  return sheets.map(({ data }) => data.map((row) => row.map(formatCell)));
}
