import { attendanceRoutes } from '../routes/attendance';
import { dispatchRoutes } from '../routes/dispatch';
import { postRoutes } from '../routes/posts';
import { rosterRoutes } from '../routes/roster';
import { shiftRoutes } from '../routes/shifts';
import { trackRoutes } from '../routes/tracks';

export const dutyApi = {
  attendance: attendanceRoutes,
  dispatch: dispatchRoutes,
  posts: postRoutes,
  roster: rosterRoutes,
  shifts: shiftRoutes,
  tracks: trackRoutes,
};

export type DutyTopic = 'attendance' | 'duty' | 'posts' | 'shifts';
