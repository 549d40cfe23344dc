import { meetingDetails, weekCount } from '@watchround/core/routes/meetings';
import { z } from 'zod';
import type { SchemaForm } from '@/lib/hooks/useSchemaForm';

export const meetingForm = meetingDetails.extend({
  isWeekly: z.boolean(),
  weekCount,
  includesLater: z.boolean().default(false),
});

export type MeetingForm = SchemaForm<z.input<typeof meetingForm>, z.output<typeof meetingForm>>;
