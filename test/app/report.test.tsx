import { fireEvent, screen } from '@testing-library/react-native';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { SECOND } from '@watchround/core/time';
import { advanceTime, renderApp } from '../support/app/renderApp';

test('a report is sent within 5 s when the position request never returns', async () => {
  const { server } = await renderApp('/report');
  fireEvent.press(screen.getAllByRole('radio')[0]);
  fireEvent.press(screen.getByRole('button', { name: 'Submit report' }));
  await advanceTime(5 * SECOND);
  expect(server.listInputs(incidentRoutes.report)).toMatchObject([{ position: null }]);
});
