import { callRoutes } from '../routes/calls';
import { cameraRoutes } from '../routes/cameras';
import { meetingRoomRoutes, meetingRoutes } from '../routes/meetings';

export const meetingsApi = {
  calls: callRoutes,
  cameras: cameraRoutes,
  meetingRooms: meetingRoomRoutes,
  meetings: meetingRoutes,
};

export type MeetingsTopic = 'calls' | 'cameras' | 'meetingMessages' | 'meetings';
