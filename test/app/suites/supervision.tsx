import { fireEvent, screen } from '@testing-library/react-native';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { emergencyRoutes } from '@watchround/core/routes/emergencies';
import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { postRoutes } from '@watchround/core/routes/posts';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { visitorRoutes } from '@watchround/core/routes/visitors';
import { HOUR, SECOND, toInstant } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { createExampleOutput } from '../../support/app/memoryServer';
import { advanceTime, flushUpdates, renderApp } from '../../support/app/renderApp';

const renderAsSupervisor = (path, ...outputs) => renderApp(path, { role: 'supervisor', outputs });

/** Opens an example record of `route`, with `overrides` applied. */
async function renderRecord(basePath, route, overrides) {
  const record = { ...createExampleOutput(route), ...overrides };
  await renderAsSupervisor(`${basePath}/${record.id}`, [route, record]);
  return record;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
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
  expect(screen.getByRole('checkbox', { name: 'Wei Chen' })).toBeDisabled();
});

test("a supervisor can finish a guard's task without starting it", async () => {
  await renderRecord('/tasks', taskRoutes.get, { state: 'todo' });
  expect(screen.getByRole('button', { name: 'Mark as done' })).toBeOnTheScreen();
});

test('a post leads to a new route at that post', async () => {
  const { id } = await renderRecord('/posts', postRoutes.get, {});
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
