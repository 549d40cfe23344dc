import { fireEvent, screen } from '@testing-library/react-native';
import { postRoutes } from '@watchround/core/routes/posts';
import { setupRoutes } from '@watchround/core/routes/setup';
import { createExampleOutput } from '../../support/app/memoryServer';
import { flushUpdates, renderApp } from '../../support/app/renderApp';

const status = {
  hasPost: true,
  hasStaff: false,
  hasOpenInvite: true,
  hasShift: false,
  hasRoute: false,
};

test('Home offers the route before the shift while nobody has accepted an invite', async () => {
  await renderApp('/', { role: 'admin', outputs: [[setupRoutes.getStatus, status]] });
  expect(screen.getByRole('button', { name: 'Lay out a patrol route' })).toBeOnTheScreen();
});

test("a new route starts on the map of the company's only post", async () => {
  const [post] = createExampleOutput(postRoutes.list);
  await renderApp('/', {
    role: 'admin',
    outputs: [
      [setupRoutes.getStatus, status],
      [postRoutes.list, [post]],
    ],
  });
  fireEvent.press(screen.getByRole('button', { name: 'Lay out a patrol route' }));
  await flushUpdates();
  expect(screen.getByText(/Tap the map to add a checkpoint/)).toBeOnTheScreen();
});
