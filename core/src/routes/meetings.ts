import { z } from 'zod';
import { created, id, instant, optionalText, pageOf, paging, queryFlag, text } from '../fields';
import { overseers, roles } from '../roles';
import { roomAccess } from '../rooms';
import { download, nothing, type RouteTable } from '../route';
import { sourceFields } from '../source';
import { camera } from './cameras';
import { attachment } from './media';
import { task, taskDetails } from './tasks';

export const MAX_INVITEES = 200;
export const MAX_MEETING_FILES = 10;

const invitationResponse = z.enum(['pending', 'accepted', 'declined']);
export type InvitationResponse = z.infer<typeof invitationResponse>;

const meetingSummary = z.object({
  id,
  title: z.string(),
  startsAt: z.string(),
  durationMinutes: z.number(),
  state: z.enum(['scheduled', 'ended', 'cancelled']),
  isWeekly: z.boolean(),
  hostId: id,
  hostName: z.string(),
  /** The reader's own response. */
  response: invitationResponse,
});
export type MeetingSummary = z.infer<typeof meetingSummary>;

const meeting = meetingSummary.extend({
  agenda: z.string(),
  minutes: z.string(),
  /** Null unless the reader may open it. */
  sourceLink: z.string().nullable(),
  files: z.array(attachment.extend({ name: z.string() })),
  invitees: z.array(z.object({ id, name: z.string(), response: invitationResponse })),
  attendance: z.array(z.object({ id, name: z.string(), durationMs: z.number() })),
  actionItems: z.array(task),
  /** Open action items of earlier meetings in the series. */
  carriedActionItems: z.array(task),
});
export type Meeting = z.infer<typeof meeting>;

export const meetingFile = z.object({ fileId: id, name: text(255) });
export type MeetingFile = z.infer<typeof meetingFile>;

export const meetingDetails = z.object({
  title: text(200),
  startsAt: instant,
  durationMinutes: z.int().min(5).max(480),
  agenda: optionalText(5000),
  files: z.array(meetingFile).max(MAX_MEETING_FILES).default([]),
  memberIds: z.array(id).max(MAX_INVITEES).default([]),
  roles: z.array(z.enum(roles)).max(roles.length).default([]),
  postIds: z.array(id).max(50).default([]),
});
export type MeetingDetails = z.infer<typeof meetingDetails>;

export const weekCount = z.int().min(1).max(52).default(1);
export const minutesDetails = z.object({ minutes: optionalText(20_000) });
export const messageDetails = z.object({ text: text(2000) });

const meetingReference = z.object({ meetingId: id });
const seriesReference = meetingReference.extend({ includesLater: z.boolean().default(false) });
const participantReference = meetingReference.extend({ memberId: id });

export const meetingRoutes = {
  list: {
    summary: 'List my upcoming or past meetings',
    method: 'GET',
    path: '/meetings',
    audience: roles,
    input: z.object({ ...paging, past: queryFlag.default(false) }),
    output: pageOf(meetingSummary),
    reads: ['meetings'],
  },
  get: {
    summary: 'Read a meeting that I am invited to',
    method: 'GET',
    path: '/meetings/:meetingId',
    audience: roles,
    input: meetingReference,
    output: meeting,
    reads: ['meetings', 'tasks'],
  },
  exportCalendar: {
    summary: 'Download a meeting and its later repeats as an iCalendar file',
    method: 'GET',
    path: '/meetings/:meetingId/calendar.ics',
    audience: roles,
    input: meetingReference,
    output: download,
  },
  schedule: {
    summary: 'Schedule a meeting, weekly if weekCount is above 1',
    method: 'POST',
    path: '/meetings',
    audience: roles,
    input: meetingDetails.extend({ weekCount }),
    output: created,
    changes: ['meetings'],
  },
  startNow: {
    summary: 'Start a meeting at once, optionally linked to an issue or emergency',
    method: 'POST',
    path: '/meetings/instant',
    audience: roles,
    input: meetingDetails
      .pick({ title: true, memberIds: true })
      .extend({ sourceLink: sourceFields.sourceLink }),
    output: created,
    changes: ['meetings'],
  },
  update: {
    summary: 'Edit a meeting that I host, and optionally its later repeats',
    method: 'PUT',
    path: '/meetings/:meetingId',
    audience: roles,
    input: meetingDetails.extend(seriesReference.shape),
    output: nothing,
    changes: ['meetings'],
  },
  cancel: {
    summary: 'Cancel a meeting that I host, and optionally its later repeats',
    method: 'POST',
    path: '/meetings/:meetingId/cancel',
    audience: roles,
    input: seriesReference,
    output: nothing,
    changes: ['meetings'],
  },
  respond: {
    summary: 'Accept or decline a meeting and its unanswered repeats',
    method: 'PUT',
    path: '/meetings/:meetingId/response',
    audience: roles,
    input: meetingReference.extend({ response: invitationResponse.exclude(['pending']) }),
    output: nothing,
    changes: ['meetings'],
  },
  saveMinutes: {
    summary: 'Write the minutes of a meeting that I host',
    method: 'PUT',
    path: '/meetings/:meetingId/minutes',
    audience: roles,
    input: minutesDetails.extend(meetingReference.shape),
    output: nothing,
    changes: ['meetings'],
  },
  addActionItem: {
    summary: 'Add an action item to the minutes, which creates a task',
    method: 'POST',
    path: '/meetings/:meetingId/action-items',
    audience: roles,
    input: taskDetails.extend(meetingReference.shape),
    output: created,
    changes: ['meetings', 'tasks'],
  },
} as const satisfies RouteTable;

export const meetingRoomRoutes = {
  requestAccess: {
    summary: "Get a ticket for a meeting's room, which accepts its invitation",
    method: 'POST',
    path: '/meetings/:meetingId/access',
    audience: roles,
    input: meetingReference,
    output: roomAccess,
  },
  muteParticipant: {
    summary: "Turn off a participant's microphone, as the host",
    method: 'POST',
    path: '/meetings/:meetingId/participants/:memberId/mute',
    audience: roles,
    input: participantReference,
    output: nothing,
  },
  removeParticipant: {
    summary: 'Remove a participant and withdraw their invitation, as the host',
    method: 'DELETE',
    path: '/meetings/:meetingId/participants/:memberId',
    audience: roles,
    input: participantReference,
    output: nothing,
    changes: ['meetings'],
  },
  end: {
    summary: 'End a meeting for everyone, as the host',
    method: 'POST',
    path: '/meetings/:meetingId/end',
    audience: roles,
    input: meetingReference,
    output: nothing,
    changes: ['meetings'],
  },
  listMessages: {
    summary: "List a meeting's chat, newest first",
    method: 'GET',
    path: '/meetings/:meetingId/messages',
    audience: roles,
    input: meetingReference.extend(paging),
    output: pageOf(z.object({ id, authorName: z.string(), text: z.string(), at: z.string() })),
    reads: ['meetingMessages'],
  },
  sendMessage: {
    summary: "Write in a meeting's chat. A repeated id changes nothing",
    method: 'POST',
    path: '/meetings/:meetingId/messages',
    audience: roles,
    input: messageDetails.extend({ id, meetingId: id }),
    output: nothing,
    changes: ['meetingMessages'],
  },
  getCamera: {
    summary: 'Read the site camera that is shown. Null for anyone outside the room',
    method: 'GET',
    path: '/meetings/:meetingId/camera',
    audience: roles,
    input: meetingReference,
    output: z.object({ camera: camera.nullable() }),
    reads: ['meetings', 'cameras'],
  },
  showCamera: {
    summary: 'Show a site camera to the room, or none',
    method: 'PUT',
    path: '/meetings/:meetingId/camera',
    audience: overseers,
    input: meetingReference.extend({ cameraId: id.nullable() }),
    output: nothing,
    changes: ['meetings'],
  },
} as const satisfies RouteTable;
