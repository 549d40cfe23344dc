import { fireEvent, screen } from '@testing-library/react-native';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { emergencyRoutes } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { emergencyResponseRoutes } from '@watchround/core/routes/emergencyResponse';
import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { planRoutes } from '@watchround/core/routes/plans';
import { postRoutes } from '@watchround/core/routes/posts';
import { roundRoutes } from '@watchround/core/routes/rounds';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { visitorRoutes } from '@watchround/core/routes/visitors';
import { HOUR, SECOND, toInstant } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { MapView } from '@/components/map/MapView';
import { createExampleOutput } from '../../support/app/memoryServer';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  remountApp,
  renderApp,
} from '../../support/app/renderApp';

const renderAsSupervisor = (path, ...outputs) => renderApp(path, { role: 'supervisor', outputs });

/** Opens an example record of `route`, with `overrides` applied. */
async function renderRecord(basePath, route, overrides) {
  const record = { ...createExampleOutput(route), ...overrides };
  await renderAsSupervisor(`${basePath}/${record.id}`, [route, record]);
  return record;
}

/** The dialog's submit button has the same label as the button that opens it. */
async function submitReason(label, reason) {
  await pressButton(label);
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
  fireEvent.press(screen.getAllByRole('button', { name: label }).at(-1));
  await flushUpdates();
}

test('a category is renamed from its row', async () => {
  const category = { id: randomUUID(), key: 'theft', name: null, isRetired: false };
  const { server } = await renderAsSupervisor('/incidents/categories', [
    incidentCategoryRoutes.list,
    [category],
  ]);
  await pressButton('Rename Theft');
  fireEvent.changeText(screen.getByLabelText('What is the category called?'), 'Shoplifting');
  await pressButton('Save');
  expect(server.listInputs(incidentCategoryRoutes.rename)).toEqual([
    { incidentCategoryId: category.id, name: 'Shoplifting' },
  ]);
});

test('the dashboard counts the day of the shifts under way', async () => {
  const { server } = await renderAsSupervisor('/dashboard', [
    dispatchRoutes.getDutyDay,
    { day: '2026-03-01' },
  ]);
  expect(server.listInputs(dispatchRoutes.dashboard).at(-1)).toEqual({ day: '2026-03-01' });
});

test('a long list of guards on duty can be searched', async () => {
  const guards = Array.from({ length: 11 }, (_, index) => ({
    id: randomUUID(),
    name: `Guard ${index}`,
    fix: null,
  }));
  await renderAsSupervisor('/dispatch', [dispatchRoutes.guards, guards]);
  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'guard 7');
  await advanceTime(SECOND);
  expect(screen.getByText(/^Guard \d/)).toHaveTextContent('Guard 7');
});

test('a critical incident opens its alarm', async () => {
  const { id } = await renderRecord('/incidents', incidentRoutes.get, { severity: 'critical' });
  await pressButton(/Escalation/);
  expect(screen.getPathname()).toBe(`/alarms/${id}`);
});

test('a closed incident does not offer to start an emergency', async () => {
  await renderRecord('/incidents', incidentRoutes.get, { state: 'closed' });
  expect(screen.getByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start emergency' })).toBeNull();
});

test("a resolved emergency's roll call is read-only", async () => {
  await renderRecord('/emergencies', emergencyRoutes.get, {
    resolvedAt: toInstant(Date.now()),
    rollCall: [{ id: randomUUID(), name: 'Wei Chen', isVisitor: true, isAccounted: false }],
  });
  expect(screen.getByText('Not accounted for')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Wei Chen' })).toBeNull();
});

test("a supervisor can finish a guard's task without starting it", async () => {
  await renderRecord('/tasks', taskRoutes.get, { state: 'todo', cancelledAt: null });
  expect(screen.getByRole('button', { name: 'Mark as done' })).toBeOnTheScreen();
});

test('a post leads to a new route at that post', async () => {
  const { id } = await renderRecord('/posts', postRoutes.get, { isRetired: false });
  await pressButton('New route');
  expect(screen.getSearchParams()).toEqual({ postId: id });
});

test("the gate opens at the post of the operator's shift", async () => {
  const duty = createExampleOutput(attendanceRoutes.mine);
  const shift = {
    ...duty.shifts[0],
    startsAt: toInstant(Date.now()),
    endsAt: toInstant(Date.now() + HOUR),
  };
  const [post] = createExampleOutput(postRoutes.list);
  const { server } = await renderApp('/gate', {
    role: 'gate',
    outputs: [
      [attendanceRoutes.mine, { ...duty, shifts: [shift] }],
      [postRoutes.list, [post, { ...post, id: shift.postId }]],
    ],
  });
  expect(server.listInputs(visitorRoutes.getCounts)).toEqual([{ postId: shift.postId }]);
});

async function checkInVisitor(name, idLast4) {
  fireEvent.changeText(screen.getByLabelText('Full name'), name);
  fireEvent.changeText(screen.getByLabelText('Last 4 of ID'), idLast4);
  fireEvent.changeText(screen.getByLabelText('Who are they visiting?'), 'Reception');
  fireEvent.changeText(screen.getByLabelText('What is the purpose?'), 'Delivery');
  await pressButton('Check in');
}

test.each([
  ['a retry', 1, 'Wei Chen', '1234'],
  ['the next visitor', 2, 'Li Na', '5678'],
])(
  'after a lost check-in response, %s gives %i visit ids',
  async (_case, idCount, name, idLast4) => {
    const { server } = await renderApp('/gate', { role: 'gate' });
    // The stand-in logs the request, and then throws on an output that fails its schema.
    server.outputs.set(visitorRoutes.checkIn, null);
    await checkInVisitor('Wei Chen', '1234');
    server.outputs.delete(visitorRoutes.checkIn);
    await checkInVisitor(name, idLast4);
    const [first, second] = server.listInputs(visitorRoutes.checkIn);
    expect(new Set([first.id, second.id]).size).toBe(idCount);
  },
);

test('a responder who declined can be called again from their row', async () => {
  const { server, member } = await renderAsSupervisor('/sync');
  const emergency = createExampleOutput(emergencyRoutes.get);
  const responder = { ...emergency.responders[0], name: 'Otto', state: 'declined' };
  server.outputs.set(emergencyRoutes.get, {
    ...emergency,
    commanderId: member.id,
    resolvedAt: null,
    responders: [responder],
  });
  await remountApp(`/emergencies/${emergency.id}`);
  await pressButton('Call out Otto');
  expect(server.listInputs(emergencyCommandRoutes.callResponder)).toEqual([
    { emergencyId: emergency.id, memberId: responder.id },
  ]);
});

test('the commander changes to another plan', async () => {
  const plan = { ...createExampleOutput(planRoutes.list)[0], title: 'Lockdown' };
  const { server, member } = await renderAsSupervisor('/sync', [planRoutes.list, [plan]]);
  const emergency = createExampleOutput(emergencyRoutes.get);
  server.outputs.set(emergencyRoutes.get, {
    ...emergency,
    commanderId: member.id,
    resolvedAt: null,
  });
  await remountApp(`/emergencies/${emergency.id}`);
  await pressButton('Change plan');
  await pressButton('Use Lockdown');
  expect(server.listInputs(emergencyCommandRoutes.choosePlan)).toEqual([
    { emergencyId: emergency.id, planId: plan.id },
  ]);
});

test('a responder sees where on site the emergency is', async () => {
  const [assignment] = createExampleOutput(emergencyResponseRoutes.listAssignments);
  await renderApp(`/emergencies/${assignment.id}`, {
    outputs: [
      [emergencyResponseRoutes.listAssignments, [{ ...assignment, locationNote: 'Third floor' }]],
    ],
  });
  expect(screen.getByText('Third floor')).toBeOnTheScreen();
});

test("a plan's step can be moved up", async () => {
  const steps = ['Evacuate', 'Call 112'].map((text) => ({ text, role: 'guard', limitMinutes: 5 }));
  const plan = { ...createExampleOutput(planRoutes.get), steps };
  const { server } = await renderAsSupervisor(`/plans/${plan.id}/edit`, [planRoutes.get, plan]);
  await pressButton('Move Step 2 up');
  await pressButton('Save');
  expect(server.listInputs(planRoutes.update)).toMatchObject([{ steps: steps.toReversed() }]);
});

test('the command map shows staff on the roll call, and no others on duty', async () => {
  const [caller] = createExampleOutput(dispatchRoutes.guards);
  const [otherGuard] = createExampleOutput(dispatchRoutes.guards);
  const emergency = {
    ...createExampleOutput(emergencyRoutes.get),
    resolvedAt: null,
    responders: [],
    rollCall: [{ ...caller, isVisitor: false, isAccounted: false }],
  };
  await renderAsSupervisor(
    `/emergencies/${emergency.id}`,
    [emergencyRoutes.get, emergency],
    [dispatchRoutes.guards, [caller, otherGuard]],
  );
  const { markers } = screen.UNSAFE_getByType(MapView).props;
  expect(markers.map(({ id }) => id)).toEqual([caller.id, emergency.id]);
});

test.each(['/gate', '/shifts'])(
  '%s leads a company without posts to its first one',
  async (path) => {
    await renderAsSupervisor(path, [postRoutes.list, []]);
    await pressButton('New post');
    expect(screen.getPathname()).toBe('/posts/new');
  },
);

test('a task is edited from its screen', async () => {
  const task = { ...createExampleOutput(taskRoutes.get), cancelledAt: null };
  const { server } = await renderAsSupervisor(`/tasks/${task.id}`, [taskRoutes.get, task]);
  await pressButton('Edit task');
  fireEvent.changeText(screen.getByLabelText('What needs doing?'), 'Lock the gate');
  await pressButton('Save');
  expect(server.listInputs(taskRoutes.update)).toMatchObject([
    { taskId: task.id, title: 'Lock the gate', assigneeId: task.assigneeId },
  ]);
});

test('a task is cancelled from its screen', async () => {
  const task = { ...createExampleOutput(taskRoutes.get), cancelledAt: null };
  const { server } = await renderAsSupervisor(`/tasks/${task.id}`, [taskRoutes.get, task]);
  await submitReason('Cancel task', 'Already repaired');
  expect(server.listInputs(taskRoutes.cancel)).toEqual([
    { taskId: task.id, reason: 'Already repaired' },
  ]);
});

test('a cancelled task offers no action', async () => {
  await renderRecord('/tasks', taskRoutes.get, {
    state: 'todo',
    cancelledAt: toInstant(Date.now()),
  });
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /Mark as done|Edit task|Cancel task/ }),
  ).toHaveLength(0);
});

test('a retired post is restored from its screen', async () => {
  const post = { ...createExampleOutput(postRoutes.get), isRetired: true };
  const { server } = await renderAsSupervisor(`/posts/${post.id}`, [postRoutes.get, post]);
  await pressButton('Restore post');
  expect(server.listInputs(postRoutes.setRetired)).toEqual([{ postId: post.id, isRetired: false }]);
});

test('an unstarted round is excused from its screen', async () => {
  const round = {
    ...createExampleOutput(roundRoutes.get),
    lateAt: toInstant(Date.now() - HOUR),
    startedAt: null,
    excusedAt: null,
  };
  const { server } = await renderAsSupervisor(`/rounds/${round.id}`, [roundRoutes.get, round]);
  await submitReason('Excuse round', 'Fire next door');
  expect(server.listInputs(roundRoutes.excuse)).toEqual([
    { roundId: round.id, reason: 'Fire next door' },
  ]);
});

test('a corrected clock-out replaces the chip of its flag', async () => {
  await renderRecord('/attendance', attendanceRoutes.get, {
    flags: ['no_clock_out'],
    clockOutCorrection: { approvalId: randomUUID(), at: toInstant(Date.now()) },
  });
  expect(screen.getByText(/^Clock-out corrected to/)).toBeOnTheScreen();
  expect(screen.queryByText('No clock-out')).toBeNull();
});
