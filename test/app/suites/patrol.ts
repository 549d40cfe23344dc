import { act, fireEvent, screen } from '@testing-library/react-native';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { roundRoutes } from '@watchround/core/routes/rounds';
import { runRoutes } from '@watchround/core/routes/runs';
import { hashCode } from '@watchround/core/rules/checkpoint';
import { MINUTE, plus, SECOND, toInstant } from '@watchround/core/time';
import { Vibration } from 'react-native';
import { useFeedDown } from '@/lib/services/feed';
import { captureCodeScan, endRun, recordScan, startRun } from '@/lib/services/runs';
import { localRun } from '@/lib/stores/dutyStore';
import { createExampleOutput } from '../../support/app/memoryServer';
import {
  advanceTime,
  emitFix,
  flushUpdates,
  pressButton,
  renderApp,
} from '../../support/app/renderApp';

const position = { lat: 60.17, lng: 24.94, accuracyM: 5, mocked: false };

function renderRunWithGap() {
  const track = [11, 41, 641].map((seconds) => ({
    ...position,
    at: plus('2027-02-01T06:00:00Z', seconds * SECOND),
  }));
  const run = { ...createExampleOutput(runRoutes.get), track };
  return renderApp(`/runs/${run.id}`, { outputs: [[runRoutes.get, run]] });
}

test("a run's page shows a 10-minute gap in its track", async () => {
  await renderRunWithGap();
  expect(screen.getByText('No position for 10 min')).toBeOnTheScreen();
});

test('replay advances from the first track point', async () => {
  await renderRunWithGap();
  fireEvent.press(screen.getByRole('button', { name: 'Replay' }));
  expect(screen.getByText(/:00:11$/)).toBeOnTheScreen();
  await advanceTime(500);
  expect(screen.getByText(/:00:41$/)).toBeOnTheScreen();
});

test("an indoor scan without a position uses the run's last good fix", async () => {
  await renderApp('/sync');
  const route = createExampleOutput(patrolRouteRoutes.get);
  const checkpoint = {
    ...route.checkpoints[0],
    ...position,
    codeHash: hashCode('cellar'),
    isIndoor: true,
    requiresPhoto: false,
    questions: [],
  };
  await act(() => startRun({ ...route, checkpoints: [checkpoint] }, undefined));
  await advanceTime(SECOND);
  emitFix(position);
  await advanceTime(2 * MINUTE);
  const capture = captureCodeScan(localRun.get(), 'cellar');
  await advanceTime(6 * SECOND);
  const verdict = await act(async () => recordScan(await capture));
  expect(verdict.outcome).toBe('hit');
  expect(verdict.lastFixAgeMs).toBeGreaterThan(2 * MINUTE);
});

test('an offline phone gives the reminder of a round itself', async () => {
  const { server } = await renderApp('/sync');
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  const dueAt = toInstant(Date.now() + 10 * MINUTE + 20 * SECOND);
  const lateAt = plus(dueAt, 15 * MINUTE);
  const [round] = createExampleOutput(roundRoutes.listMine);
  server.outputs.set(roundRoutes.listMine, [
    { ...round, dueAt, lateAt, closesAt: lateAt, startedAt: null },
  ]);
  act(() => server.emitEvent({ type: 'changed', topics: ['rounds'] }));
  await flushUpdates();
  act(() => useFeedDown.setState(true));
  vibrate.mockClear();
  await advanceTime(31 * SECOND);
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/is due at/)).toBeOnTheScreen();
});

async function renderWithDueRound(path) {
  const [route] = createExampleOutput(patrolRouteRoutes.mine);
  const { server } = await renderApp(path, { outputs: [[patrolRouteRoutes.mine, [route]]] });
  const dueAt = toInstant(Date.now());
  const lateAt = plus(dueAt, 15 * MINUTE);
  const [round] = createExampleOutput(roundRoutes.listMine);
  server.outputs.set(roundRoutes.listMine, [
    { ...round, routeId: route.id, dueAt, lateAt, closesAt: lateAt, startedAt: null },
  ]);
  act(() => server.emitEvent({ type: 'changed', topics: ['rounds'] }));
  await flushUpdates();
  return { server, route };
}

test('a due round starts in two taps from Home', async () => {
  const { server } = await renderWithDueRound('/');
  await pressButton(/Due/);
  await pressButton('Start round');
  expect(server.listInputs(runRoutes.start)).toHaveLength(1);
});

test('Home shows an unfinished run', async () => {
  const { route } = await renderWithDueRound('/');
  await act(() => startRun(route, undefined));
  expect(screen.getByText('Under way')).toBeOnTheScreen();
});

test("a due round starts from the previous run's summary", async () => {
  const { server, route } = await renderWithDueRound('/patrol');
  await act(() => startRun(route, undefined));
  await act(() => endRun(localRun.get()));
  await pressButton('Start round');
  expect(server.listInputs(runRoutes.start)).toHaveLength(2);
});
