import type { TextKey, TextParams } from '@watchround/core/translate';

/** A request that the server understood and will not carry out. Throwing it rolls back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: TextKey,
    readonly params?: TextParams,
    readonly field?: string,
  ) {
    super(code);
  }
}

export const unauthorised = (): Refusal => new Refusal(401, 'error.unauthorised');
export const forbidden = (code: TextKey = 'error.forbidden'): Refusal => new Refusal(403, code);
/** Also the answer for a record that exists but is not the caller's to see. */
export const notFound = (): Refusal => new Refusal(404, 'error.notFound');
export const conflict = (code: TextKey, params?: TextParams): Refusal =>
  new Refusal(409, code, params);
/** The app shows the message beside that field. */
export const invalid = (field: string, code: TextKey, params?: TextParams): Refusal =>
  new Refusal(422, code, params, field);

/** The query's first row, or a 404. */
export async function found<Row>(query: {
  executeTakeFirst(): Promise<Row | undefined>;
}): Promise<Row> {
  const row = await query.executeTakeFirst();
  if (!row) throw notFound();
  return row;
}
