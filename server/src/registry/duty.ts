import { selfieJob } from '../modules/attendance/clocking';
import { attendanceHandlers } from '../modules/attendance/handlers';
import { dispatchHandlers } from '../modules/dispatch';
import { postHandlers } from '../modules/posts';
import { absenceJob } from '../modules/roster/absences';
import { rosterHandlers } from '../modules/roster/handlers';
import { shiftHandlers } from '../modules/shifts';
import { trackHandlers } from '../modules/tracks/ingest';
import type { Job } from '../platform/jobs';

export const dutyAreaHandlers = {
  attendance: attendanceHandlers,
  dispatch: dispatchHandlers,
  posts: postHandlers,
  roster: rosterHandlers,
  shifts: shiftHandlers,
  tracks: trackHandlers,
};

export const dutyAreaJobs: Job[] = [absenceJob, selfieJob];
