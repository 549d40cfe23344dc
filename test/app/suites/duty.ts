import { act, fireEvent, screen } from '@testing-library/react-native';
import { approvalRoutes } from '@watchround/core/routes/approvals';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { onPostRoutes } from '@watchround/core/routes/onPost';
import { postRoutes } from '@watchround/core/routes/posts';
import { DAY, HOUR, MINUTE, SECOND, toInstant } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { recordClocking } from '@/lib/services/clocking';
import { createExampleOutput } from '../../support/app/memoryServer';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  remountApp,
  renderApp,
} from '../../support/app/renderApp';

const position = { lat: 60.17, lng: 24.94, accuracyM: 5, mocked: false };
const [post] = createExampleOutput(postRoutes.list);

const createShift = (startOffsetMs, durationMs) => ({
  ...createExampleOutput(attendanceRoutes.mine).shifts[0],
  postId: post.id,
  startsAt: toInstant(Date.now() + startOffsetMs),
  endsAt: toInstant(Date.now() + startOffsetMs + durationMs),
});

async function submitClocking(type) {
  await act(() => recordClocking(type, position, null));
  await flushUpdates();
}

/** `createShifts` runs after the render, which resets the fake clock. */
async function renderClockedIn(path, createShifts = () => [createShift(0, HOUR)]) {
  const app = await renderApp(path, {
    outputs: [
      [attendanceRoutes.mine, { shifts: [], records: [] }],
      [postRoutes.list, [post]],
    ],
  });
  app.server.outputs.set(attendanceRoutes.mine, { shifts: createShifts(), records: [] });
  act(() => app.server.emitEvent({ type: 'changed', topics: ['shifts'] }));
  await flushUpdates();
  await submitClocking('in');
  return app;
}

/** Stays clocked in past the end of a shift. The next one starts `breakMs` after that end. */
async function renderAfterShiftEnd(path, breakMs) {
  await renderClockedIn(path, () => [
    createShift(0, MINUTE),
    createShift(MINUTE + breakMs, 8 * HOUR),
  ]);
  await advanceTime(2 * MINUTE);
}

async function receiveHandoverNote(server, authorId = randomUUID()) {
  const [briefing] = createExampleOutput(onPostRoutes.getBriefing).posts;
  const handoverNotes = [{ ...briefing.handoverNotes[0], authorId }];
  server.outputs.set(onPostRoutes.getBriefing, {
    posts: [{ ...briefing, id: post.id, handoverNotes }],
    dutyEnd: null,
  });
  act(() => server.emitEvent({ type: 'changed', topics: ['handovers'] }));
  await advanceTime(SECOND);
  await flushUpdates();
}

const queryButton = (name) => screen.queryByRole('button', { name });

test('a shift that follows without a break asks for the clock-out first', async () => {
  await renderAfterShiftEnd('/duty', 0);
  expect(screen.getByText(/Clock out, then clock in/)).toBeOnTheScreen();
  expect(queryButton('Clock in')).toBeNull();
});

test('a forgotten clock-out does not block a shift after a break', async () => {
  await renderAfterShiftEnd('/duty', HOUR);
  expect(queryButton('Clock in')).toBeOnTheScreen();
});

test("Home reports the end of the open clock-in's shift", async () => {
  await renderAfterShiftEnd('/', DAY);
  expect(screen.getByText(/Your shift has ended/)).toBeOnTheScreen();
});

test('a handover note that has been read stays closed at the next clock-in', async () => {
  const { server } = await renderClockedIn('/duty');
  await receiveHandoverNote(server);
  await pressButton('I have read this');
  await submitClocking('out');
  await submitClocking('in');
  expect(queryButton('I have read this')).toBeNull();
});

test('a second handover note opens during the same clock-in', async () => {
  const { server } = await renderClockedIn('/duty');
  await receiveHandoverNote(server);
  await pressButton('I have read this');
  await receiveHandoverNote(server);
  expect(queryButton('I have read this')).toBeOnTheScreen();
});

test('a handover note does not open for its author', async () => {
  const { server, member } = await renderClockedIn('/duty');
  await receiveHandoverNote(server, member.id);
  expect(screen.getByText('Handover notes')).toBeOnTheScreen();
  expect(queryButton('I have read this')).toBeNull();
});

test('a record without a clock-out opens a correction of the clock-out', async () => {
  const shift = createShift(-DAY, 8 * HOUR);
  const record = {
    ...createExampleOutput(attendanceRoutes.get),
    shiftId: shift.id,
    type: 'in',
    flags: ['no_clock_out'],
  };
  const { server, member } = await renderApp('/sync', {
    outputs: [[approvalRoutes.listShiftOptions, [shift]]],
  });
  server.outputs.set(attendanceRoutes.get, { ...record, memberId: member.id });
  await remountApp(`/duty/${record.id}`);
  await pressButton('Ask for a correction');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Flat battery');
  await pressButton('Submit request');
  expect(server.listInputs(approvalRoutes.create)).toMatchObject([
    { details: { kind: 'correction', shiftId: shift.id, type: 'out', at: shift.endsAt } },
  ]);
});
