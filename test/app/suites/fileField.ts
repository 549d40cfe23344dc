import { fireEvent, screen } from '@testing-library/react-native';
import { planRoutes } from '@watchround/core/routes/plans';
import { mediaRoutes } from '@watchround/core/routes/media';
import { getDocumentAsync } from 'expo-document-picker';
import { randomUUID } from 'node:crypto';
import { createExampleOutput } from '../../support/app/memoryServer';
import { pressButton, renderApp } from '../../support/app/renderApp';

const plan = {
  ...createExampleOutput(planRoutes.list)[0],
  title: 'Fire',
  fileId: randomUUID(),
  contacts: [],
};

/** Edits the plan's title, then chooses a replacement file whose upload fails. */
async function renderFailedReplacement() {
  const { server } = await renderApp(`/plans/${plan.id}/edit`, {
    role: 'admin',
    outputs: [[planRoutes.get, plan]],
  });
  fireEvent.changeText(screen.getByDisplayValue('Fire'), 'Edited title');
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ name: 'new.pdf', uri: 'file:///cache/new.pdf' }],
  });
  server.isReachable = false;
  await pressButton('Choose a file');
  server.isReachable = true;
  return server;
}

test('a failed upload does not save the previous file unnoticed', async () => {
  const server = await renderFailedReplacement();
  await pressButton(/^Save/);
  expect(server.listInputs(planRoutes.update)).toEqual([]);
});

test('a retried upload saves the draft with the new file', async () => {
  const server = await renderFailedReplacement();
  await pressButton('Try again');
  await pressButton(/^Save/);
  const [upload] = server.listInputs(mediaRoutes.upload);
  expect(server.listInputs(planRoutes.update)).toMatchObject([
    { title: 'Edited title', fileId: upload.id },
  ]);
});

test('after a failed upload, the draft can be saved with the previous file', async () => {
  const server = await renderFailedReplacement();
  await pressButton('Keep the previous file');
  await pressButton(/^Save/);
  expect(server.listInputs(planRoutes.update)).toMatchObject([
    { title: 'Edited title', fileId: plan.fileId },
  ]);
});
