import { inboxRoutes } from '@watchround/core/routes/inbox';
import { meetingRoomRoutes, meetingRoutes } from '@watchround/core/routes/meetings';
import { memberRoutes } from '@watchround/core/routes/members';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { DAY, HOUR, MINUTE, plus } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { scheduleMeeting } from '../../../../dev/actions/meetings';
import { drawScenePhoto } from '../../../../dev/actions/photos';
import { START_TIME, test as serverTest } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';
import { inCompany } from '../../platform/context';
import { listPendingInvitations } from './queries';

const test = serverTest.extend({
  meetingId: async ({ company: { supervisor, guard } }, provide) =>
    provide(await scheduleMeeting(supervisor, [guard], { weekCount: 3 })),
});

const listNoticeTexts = async (member) =>
  (await member.call(inboxRoutes.list, {})).items.map(({ text }) => text);
const listUpcoming = async (member) => (await member.call(meetingRoutes.list, {})).items;
const listInviteeNames = async (member, meetingId) =>
  (await member.call(meetingRoutes.get, { meetingId })).invitees.map(({ name }) => name);
const editMeeting = ({ supervisor, guard }, meetingId, changes = {}) =>
  supervisor.call(meetingRoutes.update, {
    meetingId,
    title: 'Moved',
    startsAt: plus(START_TIME, DAY),
    durationMinutes: 30,
    memberIds: [guard.id],
    ...changes,
  });
const addActionItem = ({ supervisor, guard }, meetingId, title) =>
  supervisor.call(meetingRoutes.addActionItem, {
    meetingId,
    title,
    assigneeId: guard.id,
    dueAt: plus(START_TIME, DAY),
  });

describe('invitations', () => {
  test('a role invites its members', async ({ company: { supervisor } }) => {
    const meetingId = await scheduleMeeting(supervisor, [], { roles: ['guard'] });
    expect(await listInviteeNames(supervisor, meetingId)).toEqual([
      'Gia Guard',
      'Otto Other',
      'Sam Supervisor',
    ]);
  });

  test('a post invites those with a shift there', async ({ company }) => {
    await createShift(company);
    const meetingId = await scheduleMeeting(company.supervisor, [], { postIds: [company.post.id] });
    expect(await listInviteeNames(company.supervisor, meetingId)).toEqual([
      'Gia Guard',
      'Sam Supervisor',
    ]);
  });

  test('a post without shifts is refused by name', async ({ company: { supervisor, post } }) => {
    await expect(scheduleMeeting(supervisor, [], { postIds: [post.id] })).rejects.toThrow(
      'Nobody has a shift at North Gate',
    );
  });

  test('an uninvited admin cannot read the meeting', async ({ company: { admin }, meetingId }) => {
    expect((await admin.send(meetingRoutes.get, { meetingId })).statusCode).toBe(404);
  });

  test('a response covers the unanswered repeats only', async ({
    company: { guard },
    meetingId,
  }) => {
    await guard.call(meetingRoutes.respond, { meetingId, response: 'accepted' });
    await guard.call(meetingRoutes.respond, { meetingId, response: 'declined' });
    expect((await listUpcoming(guard)).map(({ response }) => response)).toEqual([
      'declined',
      'accepted',
      'accepted',
    ]);
  });

  test('an unanswered series is one pending invitation', async ({
    server,
    company: { guard },
    meetingId,
  }) => {
    const invitations = await inCompany(server.runtime, guard.companyId, (ctx) =>
      listPendingInvitations({ ...ctx, me: guard }),
    );
    expect(invitations).toMatchObject([{ id: meetingId, hostName: 'Sam Supervisor' }]);
  });

  test('joining accepts that meeting of a series', async ({ company: { guard }, meetingId }) => {
    await guard.call(meetingRoomRoutes.requestAccess, { meetingId });
    expect((await listUpcoming(guard)).map(({ response }) => response)).toEqual([
      'accepted',
      'pending',
      'pending',
    ]);
  });

  test('an invitee downloads an attached file', async ({ company: { supervisor, guard } }) => {
    const bytes = await drawScenePhoto();
    const files = [{ fileId: await supervisor.uploadFile(bytes, 'document'), name: 'Door.jpg' }];
    const meeting = await guard.call(meetingRoutes.get, {
      meetingId: await scheduleMeeting(supervisor, [guard], { files }),
    });
    expect((await guard.inject({ url: meeting.files[0].url })).rawPayload).toEqual(bytes);
  });
});

describe('times', () => {
  test('a repeat keeps its local time when daylight saving starts', async ({
    company: { supervisor },
  }) => {
    await scheduleMeeting(supervisor, [], { startsAt: '2027-03-22T07:00:00Z', weekCount: 2 });
    expect((await listUpcoming(supervisor))[1].startsAt).toBe('2027-03-29T06:00:00.000Z');
  });

  test('a past time is refused', async ({ company: { supervisor } }) => {
    await expect(
      scheduleMeeting(supervisor, [], { startsAt: plus(START_TIME, -HOUR) }),
    ).rejects.toThrow('meetings.inPast');
  });

  test('the reminder skips those who declined', async ({
    server,
    company: { supervisor, guard },
    meetingId,
  }) => {
    await guard.call(meetingRoutes.respond, { meetingId, response: 'declined' });
    await server.advanceTime(45 * MINUTE);
    expect(await listNoticeTexts(supervisor)).toContain('meetings.notice.reminder');
    expect(await listNoticeTexts(guard)).not.toContain('meetings.notice.reminder');
  });

  test('the reminder follows a moved meeting', async ({ server, company, meetingId }) => {
    await editMeeting(company, meetingId);
    await server.advanceTime(HOUR);
    expect(await listNoticeTexts(company.guard)).not.toContain('meetings.notice.reminder');
    await server.advanceTime(23 * HOUR - 15 * MINUTE);
    expect(await listNoticeTexts(company.guard)).toContain('meetings.notice.reminder');
  });

  test('an empty meeting ends 30 minutes after its planned end', async ({
    server,
    company: { guard },
    meetingId,
  }) => {
    await server.advanceTime(2 * HOUR);
    expect((await guard.call(meetingRoutes.list, { past: true })).items).toMatchObject([
      { id: meetingId, state: 'ended' },
    ]);
  });
});

describe('changes', () => {
  test('invitees are notified of a change', async ({ company, meetingId }) => {
    await editMeeting(company, meetingId);
    expect(await listNoticeTexts(company.guard)).toContain('meetings.notice.changed');
  });

  test('a new start time asks guests to respond again', async ({ company, meetingId }) => {
    await company.guard.call(meetingRoutes.respond, { meetingId, response: 'declined' });
    await editMeeting(company, meetingId);
    expect((await company.guard.call(meetingRoutes.get, { meetingId })).response).toBe('pending');
  });

  test('includesLater moves the repeats', async ({ company, meetingId }) => {
    await editMeeting(company, meetingId, { includesLater: true });
    expect((await listUpcoming(company.guard)).map(({ startsAt }) => startsAt)).toEqual(
      [1, 8, 15].map((dayCount) => plus(START_TIME, dayCount * DAY)),
    );
  });

  test('invitees are notified of a cancellation', async ({
    company: { supervisor, guard },
    meetingId,
  }) => {
    await supervisor.call(meetingRoutes.cancel, { meetingId });
    expect(await listNoticeTexts(guard)).toContain('meetings.notice.cancelled');
  });

  test.for([
    [false, 2],
    [true, 0],
  ])(
    'cancelling with includesLater=%s leaves %i meetings',
    async ([includesLater, expectedCount], { company: { supervisor }, meetingId }) => {
      await supervisor.call(meetingRoutes.cancel, { meetingId, includesLater });
      expect(await listUpcoming(supervisor)).toHaveLength(expectedCount);
    },
  );

  test('a guest cannot cancel', async ({ company: { guard }, meetingId }) => {
    expect((await guard.send(meetingRoutes.cancel, { meetingId })).statusCode).toBe(403);
  });

  test("a leaver's meeting passes to a supervisor", async ({
    company: { admin, supervisor, guard },
  }) => {
    const meetingId = await scheduleMeeting(guard, []);
    await admin.call(memberRoutes.remove, { memberId: guard.id });
    expect(await supervisor.call(meetingRoutes.get, { meetingId })).toMatchObject({
      hostId: supervisor.id,
      invitees: [{ id: supervisor.id }],
    });
  });
});

describe('calendar file', () => {
  test('lists each repeat', async ({ company: { guard }, meetingId }) => {
    const { body } = await guard.send(meetingRoutes.exportCalendar, { meetingId });
    expect(body.match(/(?<=DTSTART:)\w+/g)).toEqual([
      '20270201T070000Z',
      '20270208T070000Z',
      '20270215T070000Z',
    ]);
  });

  test('escapes line breaks in the agenda', async ({ company: { supervisor } }) => {
    const meetingId = await scheduleMeeting(supervisor, [], { agenda: '交接\nEND:VEVENT' });
    const { body } = await supervisor.send(meetingRoutes.exportCalendar, { meetingId });
    expect(body).toContain('DESCRIPTION:交接\\nEND:VEVENT');
  });
});

describe('afterwards', () => {
  test('invitees read the minutes', async ({ company: { supervisor, guard }, meetingId }) => {
    await supervisor.call(meetingRoutes.saveMinutes, { meetingId, minutes: 'Doors stay locked' });
    expect((await guard.call(meetingRoutes.get, { meetingId })).minutes).toBe('Doors stay locked');
  });

  test('an action item is a task that links to the meeting', async ({ company, meetingId }) => {
    const { id } = await addActionItem(company, meetingId, 'Fix the door');
    expect(await company.guard.call(taskRoutes.get, { taskId: id })).toMatchObject({
      dueAt: plus(START_TIME, DAY),
      sourceLink: `/meetings/${meetingId}`,
    });
  });

  test('only open action items appear in the next meeting', async ({ company, meetingId }) => {
    const { guard } = company;
    await addActionItem(company, meetingId, 'Open');
    const { id } = await addActionItem(company, meetingId, 'Finished');
    await guard.call(taskRoutes.advance, { taskId: id, state: 'done', at: START_TIME });
    const cancelledItem = await addActionItem(company, meetingId, 'Cancelled');
    await company.supervisor.call(taskRoutes.cancel, { taskId: cancelledItem.id });
    const nextMeeting = await guard.call(meetingRoutes.get, {
      meetingId: (await listUpcoming(guard))[1].id,
    });
    expect(nextMeeting.carriedActionItems).toMatchObject([{ title: 'Open' }]);
  });

  test('a chat message sent twice is stored once', async ({
    company: { supervisor, guard },
    meetingId,
  }) => {
    const message = { id: randomUUID(), meetingId, text: 'Hello' };
    await guard.call(meetingRoomRoutes.sendMessage, message);
    await guard.call(meetingRoomRoutes.sendMessage, message);
    expect(
      (await supervisor.call(meetingRoomRoutes.listMessages, { meetingId })).items,
    ).toMatchObject([{ authorName: 'Gia Guard', text: 'Hello' }]);
  });
});
