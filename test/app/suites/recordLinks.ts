import { fireEvent, screen } from '@testing-library/react-native';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { issueRoutes } from '@watchround/core/routes/issues';
import { waitingRoutes } from '@watchround/core/routes/waiting';
import { createExampleOutput } from '../../support/app/memoryServer';
import { flushUpdates, renderApp } from '../../support/app/renderApp';

const incident = { ...createExampleOutput(incidentRoutes.get), original: null };
const issue = createExampleOutput(issueRoutes.get);

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

test('an issue leads to a reward or penalty for its responsible person', async () => {
  await renderApp(`/issues/${issue.id}`, {
    role: 'supervisor',
    outputs: [[issueRoutes.get, issue]],
  });
  await pressControl('tab', 'Details');
  await pressControl('button', 'Reward or penalise');
  expect(screen.getSearchParams()).toMatchObject({ memberIds: issue.ownerId, sourceId: issue.id });
});

test('a duplicate is not offered as the original of another incident', async () => {
  const items = [
    { ...createExampleOutput(incidentRoutes.get), number: 71, originalId: null },
    { ...createExampleOutput(incidentRoutes.get), number: 72, originalId: incident.id },
  ];
  await renderApp(`/incidents/${incident.id}`, {
    role: 'supervisor',
    outputs: [
      [incidentRoutes.get, incident],
      [incidentRoutes.list, { items, next: null }],
    ],
  });
  await pressControl('button', 'Mark as duplicate');
  expect(screen.getByText(/^#71/)).toBeOnTheScreen();
  expect(screen.queryByText(/^#72/)).toBeNull();
});

test('an empty filter result does not claim that there are no incidents', async () => {
  await renderApp('/incidents', { outputs: [[incidentRoutes.list, { items: [], next: null }]] });
  await pressControl('tab', 'Closed');
  expect(screen.getByText('No incidents match')).toBeOnTheScreen();
});

test("the tile of the waiting list counts the member's open items", async () => {
  const [item] = createExampleOutput(waitingRoutes.list);
  await renderApp('/', { outputs: [[waitingRoutes.list, [item, item]]] });
  expect(screen.getByRole('button', { name: /^Waiting for me, 2/ })).toBeOnTheScreen();
});
