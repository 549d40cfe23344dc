import { act, fireEvent, screen } from '@testing-library/react-native';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { trackRoutes } from '@watchround/core/routes/tracks';
import { MINUTE, SECOND, toInstant } from '@watchround/core/time';
import { services } from '@/lib/appServices';
import { recordClocking } from '@/lib/services/clocking';
import { recordBackgroundFixes } from '@/lib/services/tracking';
import { createExampleOutput } from '../../support/app/memoryServer';
import { advanceTime, emitFix, flushUpdates, renderApp } from '../../support/app/renderApp';

const position = { lat: 60.17, lng: 24.94, accuracyM: 5, mocked: false };

/** Clocks in to a shift that ends in a minute. */
async function renderClockedIn() {
  const duty = { ...createExampleOutput(attendanceRoutes.mine), records: [] };
  const { server } = await renderApp('/duty', { outputs: [[attendanceRoutes.mine, duty]] });
  const shift = {
    ...duty.shifts[0],
    startsAt: toInstant(Date.now()),
    endsAt: toInstant(Date.now() + MINUTE),
  };
  server.outputs.set(attendanceRoutes.mine, { ...duty, shifts: [shift] });
  act(() => server.emitEvent({ type: 'changed', topics: ['shifts'] }));
  await flushUpdates();
  await act(() => recordClocking('in', position, null));
  await flushUpdates();
  return server;
}

async function emitFixesForSeconds(seconds) {
  for (let second = 0; second < seconds; second++) {
    emitFix(position);
    await advanceTime(SECOND);
  }
}

test('a fix a second for 600 s on duty gives 20 points, and none after clock-out', async () => {
  const offDuty = { ...createExampleOutput(attendanceRoutes.mine), shifts: [], records: [] };
  const { server } = await renderApp('/sync', { outputs: [[attendanceRoutes.mine, offDuty]] });
  await act(() => recordClocking('in', position, null));
  await advanceTime(SECOND);
  await emitFixesForSeconds(600);
  await act(() => recordClocking('out', position, null));
  await emitFixesForSeconds(90);
  expect(server.listInputs(trackRoutes.send).flatMap(({ points }) => points)).toHaveLength(20);
});

test('background updates stop at the end of the shift while timers are paused', async () => {
  await renderClockedIn();
  const { stop } = services.position.background;
  stop.mockClear();
  jest.setSystemTime(Date.now() + 2 * MINUTE);
  await act(() => recordBackgroundFixes([{ ...position, takenAt: Date.now() }]));
  expect(stop).toHaveBeenCalled();
});

test('the phone records no track after the end of the shift', async () => {
  const server = await renderClockedIn();
  await advanceTime(2 * MINUTE);
  emitFix(position);
  await advanceTime(SECOND);
  expect(server.listInputs(trackRoutes.send)).toHaveLength(0);
});

test('confirming overtime resumes the track', async () => {
  const server = await renderClockedIn();
  await advanceTime(2 * MINUTE);
  expect(screen.getByText(/Your shift has ended/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Work 2 h overtime' }));
  await advanceTime(SECOND);
  emitFix(position);
  await advanceTime(SECOND);
  expect(server.listInputs(trackRoutes.send)).toHaveLength(1);
});
