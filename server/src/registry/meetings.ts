import { callHandlers, endAbandonedCallJob, expireRingingJob } from '../modules/calls';
import { cameraHandlers } from '../modules/cameras/cameras';
import { meetingHandlers } from '../modules/meetings/handlers';
import { closeEmptyMeetingJob, remindInviteesJob } from '../modules/meetings/lifecycle';
import { meetingRoomHandlers } from '../modules/meetings/roomHandlers';
import type { Job } from '../platform/jobs';

export const meetingsAreaHandlers = {
  calls: callHandlers,
  cameras: cameraHandlers,
  meetingRooms: meetingRoomHandlers,
  meetings: meetingHandlers,
};

export const meetingsAreaJobs: Job[] = [
  closeEmptyMeetingJob,
  endAbandonedCallJob,
  expireRingingJob,
  remindInviteesJob,
];
