import { fireEvent, screen } from '@testing-library/react-native';
import { articleRoutes } from '@watchround/core/routes/articles';
import { mediaRoutes } from '@watchround/core/routes/media';
import { getDocumentAsync } from 'expo-document-picker';
import { randomUUID } from 'node:crypto';
import { createExampleOutput } from '../../support/app/memoryServer';
import { pressButton, renderApp } from '../../support/app/renderApp';

const article = {
  ...createExampleOutput(articleRoutes.get),
  section: 'library',
  file: { id: randomUUID(), kind: 'document', url: null, seconds: null },
  fileName: 'old.pdf',
};

/** Edits the article's title, then chooses a replacement file whose upload fails. */
async function renderFailedReplacement() {
  const { server } = await renderApp(`/culture/${article.id}/edit`, {
    role: 'editor',
    outputs: [[articleRoutes.get, article]],
  });
  fireEvent.changeText(screen.getAllByDisplayValue(article.title)[0], 'Edited title');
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
  expect(server.listInputs(articleRoutes.update)).toEqual([]);
});

test('a retried upload saves the draft with the new file', async () => {
  const server = await renderFailedReplacement();
  await pressButton('Try again');
  await pressButton(/^Save/);
  const [upload] = server.listInputs(mediaRoutes.upload);
  expect(server.listInputs(articleRoutes.update)).toMatchObject([
    { title: 'Edited title', fileId: upload.id, fileName: 'new.pdf' },
  ]);
});

test('after a failed upload, the draft can be saved with the previous file', async () => {
  const server = await renderFailedReplacement();
  await pressButton('Keep the previous file');
  await pressButton(/^Save/);
  expect(server.listInputs(articleRoutes.update)).toMatchObject([
    { title: 'Edited title', fileId: article.file.id, fileName: 'old.pdf' },
  ]);
});
