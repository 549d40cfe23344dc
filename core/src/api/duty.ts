import { attendanceRoutes } from '../routes/attendance';
import { dispatchRoutes } from '../routes/dispatch';
import { postRoutes } from '../routes/posts';
import { shiftRoutes } from '../routes/shifts';
import { trackRoutes } from '../routes/tracks';

export const dutyApi = {
  attendance: attendanceRoutes,
  dispatch: dispatchRoutes,
  posts: postRoutes,
  shifts: shiftRoutes,
  tracks: trackRoutes,
};

export type DutyTopic = 'attendance' | 'duty' | 'posts' | 'shifts';
