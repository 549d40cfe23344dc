import { callRoutes } from '@watchround/core/routes/calls';
import { cameraRoutes } from '@watchround/core/routes/cameras';
import { meetingRoomRoutes, meetingRoutes } from '@watchround/core/routes/meetings';
import { DAY, dayOf, instantAt, MINUTE, plus, plusDays } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { listenerState, scheduleMeeting } from '../../actions/meetings';
import { drawScenePhoto } from '../../actions/photos';
import type { ApiClient } from '../../server/apiClient';
import type { SampleCompany } from '../company';

const ZONE = 'Europe/Helsinki';

const getLocalInstant = (now: string, dayOffset: number, time: string) =>
  instantAt(plusDays(dayOf(now, ZONE), dayOffset), time, ZONE);

/** Inserted directly, since real attendance takes a heartbeat every few seconds. */
function insertAttendance({ server, id }: ApiClient, meetingId: string, minuteCount: number) {
  return server.querySql(
    `insert into room_connections (company_id, id, room_id, participant_id, name, state, joined_at, seen_at, close_reason)
     select company_id, gen_random_uuid(), $1, id, name, $3, $4, $5, 'ended' from members where id = $2`,
    [meetingId, id, listenerState, server.getTime(), plus(server.getTime(), minuteCount * MINUTE)],
  );
}

async function seedWeeklyBriefing({
  server,
  now,
  admin,
  supervisor,
  gate,
  guards,
}: SampleCompany): Promise<void> {
  const guard = guards[0]!;
  const guests = [admin, gate, ...guards.slice(0, 2)];
  const startsAt = getLocalInstant(now, -6, '09:00');
  server.setTime(startsAt);
  const meetingId = await scheduleMeeting(supervisor, guests, {
    title: 'Weekly site briefing',
    startsAt,
    weekCount: 4,
    agenda: '1. Last week’s incidents\n2. Missed checkpoints\n3. Events and deliveries this week',
    files: [
      {
        fileId: await supervisor.uploadFile(await drawScenePhoto(), 'document'),
        name: 'Loading bay door.jpg',
      },
    ],
  });
  for (const guest of guests)
    await guest.call(meetingRoutes.respond, { meetingId, response: 'accepted' });
  for (const [index, member] of [supervisor, ...guests].entries())
    await insertAttendance(member, meetingId, 28 - 2 * index);
  await guard.call(meetingRoomRoutes.sendMessage, {
    id: randomUUID(),
    meetingId,
    text: 'The loading bay door still does not latch in frost.',
  });
  await supervisor.call(meetingRoomRoutes.sendMessage, {
    id: randomUUID(),
    meetingId,
    text: 'Thanks, I will add it to the action items.',
  });
  await supervisor.call(meetingRoomRoutes.end, { meetingId });
  await supervisor.call(meetingRoutes.saveMinutes, {
    meetingId,
    minutes:
      'The loading bay door was found open twice. Until it is repaired, every round checks the latch by hand.',
  });
  await supervisor.call(meetingRoutes.addActionItem, {
    meetingId,
    title: 'Show the locksmith the loading bay door',
    assigneeId: guard.id,
    dueAt: plus(now, 2 * DAY),
  });
}

export async function seedRecords(company: SampleCompany): Promise<void> {
  const { server, now, admin, supervisor, editor, guards, posts } = company;
  await seedWeeklyBriefing(company);
  const call = await supervisor.call(callRoutes.start, { memberId: guards[0]!.id, kind: 'voice' });
  await supervisor.call(callRoutes.hangUp, { callId: call.id });

  server.setTime(now);
  await scheduleMeeting(admin, [editor, guards[0]!], {
    title: 'Winter festival staffing',
    startsAt: getLocalInstant(now, 2, '14:00'),
    durationMinutes: 45,
    roles: ['supervisor'],
    agenda: 'Extra posts, radios and the evacuation route.',
  });
  await admin.call(cameraRoutes.create, { name: 'Main entrance', postId: posts[0]!.id });
  await admin.call(cameraRoutes.create, { name: 'Loading bay', postId: posts[1]!.id });
}
