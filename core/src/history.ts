import { z } from 'zod';
import { id, phrase } from './fields';
import { attachment } from './routes/media';

export const historyEntry = z.object({
  id,
  ...phrase,
  actorName: z.string().nullable(),
  note: z.string(),
  media: z.array(attachment),
  /** The screen of a related record, if the reader may open it. */
  link: z.string().nullable(),
  at: z.string(),
  receivedAt: z.string(),
});
export type HistoryEntry = z.infer<typeof historyEntry>;
