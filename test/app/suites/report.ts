import { fireEvent, screen } from '@testing-library/react-native';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { mediaRoutes } from '@watchround/core/routes/media';
import { SECOND } from '@watchround/core/time';
import { getPendingResultAsync } from 'expo-image-picker';
import { advanceTime, pressButton, remountApp, renderApp } from '../../support/app/renderApp';

/** Returns the input that reached `server` within 5 s. */
async function submitReport(server) {
  fireEvent.press(screen.getAllByRole('radio')[0]);
  fireEvent.press(screen.getByRole('button', { name: 'Submit report' }));
  await advanceTime(5 * SECOND);
  return server.listInputs(incidentRoutes.report)[0];
}

test('a report is sent within 5 s when the position request never returns', async () => {
  const { server } = await renderApp('/report');
  expect(await submitReport(server)).toMatchObject({ position: null });
});

test("a report's photo is uploaded under the id that the report names", async () => {
  const { server } = await renderApp('/report');
  await pressButton('Choose photos');
  const { photoIds } = await submitReport(server);
  expect(server.listInputs(mediaRoutes.upload)).toEqual([{ id: photoIds[0], kind: 'photo' }]);
});

test('a photo that is removed while another is being stored stays removed', async () => {
  const { server } = await renderApp('/report');
  await pressButton('Choose photos');
  await advanceTime(SECOND);
  await pressButton('Choose photos');
  await pressButton('Remove photo');
  expect((await submitReport(server)).photoIds).toHaveLength(1);
});

test('a photo reaches the draft after Android has killed the app behind the camera', async () => {
  const { server } = await renderApp('/report');
  await pressButton('Take photo');
  getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/photo.jpg' }] });
  await remountApp('/report');
  await advanceTime(SECOND);
  expect((await submitReport(server)).photoIds).toHaveLength(1);
});

test('a report includes a voice clip that was stopped just before the submit', async () => {
  const { server } = await renderApp('/report');
  await pressButton('Record a voice clip');
  await pressButton(/^Stop recording/);
  expect((await submitReport(server)).clipIds).toHaveLength(1);
});
