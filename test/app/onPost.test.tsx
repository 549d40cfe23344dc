import { act, fireEvent, screen } from '@testing-library/react-native';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { trackRoutes } from '@watchround/core/routes/tracks';
import { MINUTE, SECOND, toInstant } from '@watchround/core/time';
import { recordClocking } from '@/lib/services/clocking';
import { createExampleOutput } from '../support/app/memoryServer';
import { advanceTime, emitFix, flushUpdates, renderApp } from '../support/app/renderApp';

const position = { lat: 60.17, lng: 24.94, accuracyM: 5, mocked: false };

/** Clocks in, and advances to a minute after the end of the shift. */
async function renderAfterShiftEnd() {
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
  await advanceTime(2 * MINUTE);
  return server;
}

test('the phone records no track after the end of the shift', async () => {
  const server = await renderAfterShiftEnd();
  emitFix(position);
  await advanceTime(SECOND);
  expect(server.listInputs(trackRoutes.send)).toHaveLength(0);
});

test('confirming overtime resumes the track', async () => {
  const server = await renderAfterShiftEnd();
  expect(screen.getByText(/Your shift has ended/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Work 2 h overtime' }));
  await advanceTime(SECOND);
  emitFix(position);
  await advanceTime(SECOND);
  expect(server.listInputs(trackRoutes.send)).toHaveLength(1);
});
